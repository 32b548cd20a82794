import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useServices } from './useServices';
import type { NoteTemplate } from '../model/note';
import type { StackRoutes } from '../model/routes';

export interface AppNavigation {
  navigation: NavigationProp<StackRoutes>;
  showNote: (note: { id: string }) => void;
  startNote: (template: NoteTemplate) => void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NavigationProp<StackRoutes>>();
  const { createId } = useServices().device.crypto;

  return useMemo(
    () => ({
      navigation,
      // `pop` returns to a note that is already open, where the default would reorder the stack.
      showNote: ({ id }) => navigation.navigate('Editor', { noteId: id }, { pop: true }),
      startNote: (template) => navigation.navigate('Editor', { noteId: createId(), template }),
    }),
    [navigation, createId],
  );
}
