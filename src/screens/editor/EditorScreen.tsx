import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { NoteEditor } from './NoteEditor';
import { UnavailableNote } from './UnavailableNote';
import { useEditorSession } from './useEditorSession';
import type { StackRoutes } from '../../model/routes';

export function EditorScreen({ route }: NativeStackScreenProps<StackRoutes, 'Editor'>): ReactNode {
  const { noteId, template } = route.params;
  const { session, error } = useEditorSession(noteId, template);

  if (error) return <UnavailableNote error={error} />;
  return session && <NoteEditor session={session} />;
}
