import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { NoteTemplate } from '../../model/note';
import type { EditorSession } from '../../services/editor/editorSession';
import { closeAllOverlays } from '../../store/overlays';

interface SessionResult {
  session?: EditorSession;
  error?: unknown;
}

/** Holds a session open while the screen is mounted, and opens it again around a lock. */
export function useEditorSession(noteId: string, initialTemplate?: NoteTemplate): SessionResult {
  const { editors, keyring } = useServices();
  const [template] = useState(initialTemplate);
  const [result, setResult] = useState<SessionResult>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    function reopenSession(): void {
      setResult({});
      setAttemptCount(attemptCount + 1);
    }

    const cleanupPromise = editors.openSession(noteId, template).then(
      (session) => {
        setResult({ session });
        const unsubscribe = session.store.subscribe(({ isRevoked }) => {
          if (!isRevoked) return;
          // An open sheet may show the note's text.
          closeAllOverlays();
          reopenSession();
        });
        return () => {
          unsubscribe();
          editors.releaseSession(session);
        };
      },
      (error: unknown) => {
        setResult({ error });
        return keyring.store.subscribe((state) => state.isUnlocked && reopenSession());
      },
    );
    return () => void cleanupPromise.then((cleanup) => cleanup());
  }, [editors, keyring, noteId, template, attemptCount]);

  return result;
}
