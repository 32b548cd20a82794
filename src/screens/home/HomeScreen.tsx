import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CreateButton } from './CreateButton';
import { FilterChips } from './FilterChips';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeTopBar } from './HomeTopBar';
import { MissedReminders } from './MissedReminders';
import { SyncBadge } from './SyncBadge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoteCollection } from '../../components/notes/NoteCollection';
import { SaveFailureBanner } from '../../components/SaveFailureBanner';
import { Screen } from '../../components/Screen';
import { BulkActions } from '../../components/selection/BulkActions';
import { readColorsInUse } from '../../db/noteLists';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useHomeFilter } from '../../hooks/useHomeFilter';
import { useSetting } from '../../hooks/useServices';
import { EMPTY_FILTER, isFilterSet } from '../../model/filters';
import { homeFilterStore } from '../../store/homeFilter';
import { cacheKeys } from '../../store/queryClient';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { showNote, startNote } = useAppNavigation();
  const sort = useSetting('sort');
  const filter = useHomeFilter();
  const usedColorIds = useDatabaseQuery(cacheKeys.colorsInUse, readColorsInUse, useIsFocused());

  const noMatches = (
    <EmptyState icon="label" title={t('filter.emptyTitle')} hint={t('filter.emptyHint')}>
      <Button label={t('filter.clear')} onPress={() => homeFilterStore.setState(EMPTY_FILTER)} />
    </EmptyState>
  );

  return (
    <Screen>
      <NoteCollection
        query={{ status: 'active', sort, filter }}
        header={<HomeTopBar />}
        subheader={
          <>
            <FilterChips filter={filter} usedColorIds={usedColorIds} />
            <SyncBadge />
            <SaveFailureBanner />
            <MissedReminders />
          </>
        }
        floatingButton={
          <CreateButton
            defaults={{ labelIds: filter.labelIds, attributes: { colorId: filter.colorId ?? 0 } }}
          />
        }
        emptyState={isFilterSet(filter) ? noMatches : <HomeEmptyState onCreate={startNote} />}
        renderActions={(selection) => <BulkActions {...selection} isArchived={false} />}
        onPressNote={showNote}
      />
    </Screen>
  );
}
