import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { NoteTemplate } from '../../model/note';
import type { EditorSession } from '../../services/editor/editorSession';

interface SessionResult {
  session?: EditorSession;
  error?: unknown;
}

/** Holds a session open while the screen is mounted. Releasing it saves. */
export function useEditorSession(noteId: string, initialTemplate?: NoteTemplate): SessionResult {
  const { editors } = useServices();
  const [template] = useState(initialTemplate);
  const [result, setResult] = useState<SessionResult>({});

  useEffect(() => {
    const opening = editors.openSession(noteId, template).then<SessionResult, SessionResult>(
      (session) => ({ session }),
      (error: unknown) => ({ error }),
    );
    void opening.then(setResult);
    return () => void opening.then(({ session }) => session && editors.releaseSession(session));
  }, [editors, noteId, template]);

  return result;
}
