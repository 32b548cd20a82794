import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';

import { LockedNote } from './LockedNote';
import { NoteEditor } from './NoteEditor';
import { UnavailableNote } from './UnavailableNote';
import { useEditorSession } from './useEditorSession';
import { useServices } from '../../hooks/useServices';
import { hasErrorCode } from '../../model/errors';
import type { StackRoutes } from '../../model/routes';
import { runAction } from '../../store/toasts';

export function EditorScreen({ route }: NativeStackScreenProps<StackRoutes, 'Editor'>): ReactNode {
  const { noteId, template, startsDictation } = route.params;
  const { session, error } = useEditorSession(noteId, template);

  const { reminders } = useServices();

  useEffect(() => runAction(() => reminders.acknowledgeReminders([noteId])), [reminders, noteId]);

  if (hasErrorCode(error, 'unlockRequired', 'otherPinRequired'))
    return <LockedNote noteId={noteId} />;
  if (error) return <UnavailableNote error={error} />;
  return session && <NoteEditor session={session} startsDictation={startsDictation} />;
}
