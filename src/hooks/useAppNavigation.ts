import {
  type NavigationContainerRef,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useMemo } from 'react';

import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';
import type { NoteTemplate } from '../model/note';
import type { StackRoutes } from '../model/routes';

export interface AppNavigation {
  navigation: NavigationContainerRef<StackRoutes>;
  showNote: (note: { id: string }) => void;
  startNote: (template: NoteTemplate, options?: { startsDictation: boolean }) => void;
}

export function useAppNavigation(): AppNavigation {
  // A screen's own navigation object changes identity, which would render every card again.
  const navigation = useRequiredContext(
    NavigationContainerRefContext,
  ) as NavigationContainerRef<StackRoutes>;
  const { createId } = useServices().device.crypto;

  return useMemo(
    () => ({
      navigation,
      // `pop` returns to a note that is already open, where the default would reorder the stack.
      showNote: ({ id }) => navigation.navigate('Editor', { noteId: id }, { pop: true }),
      startNote: (template, options) =>
        navigation.navigate('Editor', { noteId: createId(), template, ...options }),
    }),
    [navigation, createId],
  );
}
