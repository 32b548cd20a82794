import type { ReactNode } from 'react';

import { CreateButton } from './CreateButton';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeTopBar } from './HomeTopBar';
import { NoteCollection } from '../../components/notes/NoteCollection';
import { SaveFailureBanner } from '../../components/SaveFailureBanner';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useServices';

export function HomeScreen(): ReactNode {
  const { showNote, startNote } = useAppNavigation();
  const sort = useSetting('sort');

  return (
    <Screen>
      <HomeTopBar />
      <SaveFailureBanner />
      <NoteCollection
        query={{ status: 'active', sort }}
        emptyState={<HomeEmptyState onCreate={startNote} />}
        onPressNote={showNote}
      />
      <CreateButton onCreate={startNote} />
    </Screen>
  );
}
