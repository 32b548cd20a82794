import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSearchResults } from './useSearchResults';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LiveText } from '../../components/LiveText';
import { NoteGrid } from '../../components/notes/NoteGrid';
import type { SearchCriteria } from '../../db/search';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isSearchFilterSet } from '../../model/filters';
import { space } from '../../theme/tokens';

interface SearchResultListProps {
  criteria: SearchCriteria;
  onClearFilter: () => void;
}

export function SearchResultList({ criteria, onClearFilter }: SearchResultListProps): ReactNode {
  const { t } = useTranslation();
  const { showNote } = useAppNavigation();
  const { entries, matchCount, loadMore } = useSearchResults(criteria);

  if (!entries) return null;
  if (entries.length === 0) {
    return (
      <EmptyState icon="search" title={t('search.emptyTitle')} hint={t('search.emptyHint')}>
        {isSearchFilterSet(criteria.filter) && (
          <Button label={t('filter.clear')} onPress={onClearFilter} />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <LiveText
        variant="section"
        tone="quiet"
        style={styles.count}
        text={t('search.resultCount', { count: matchCount })}
      />
      <NoteGrid
        listKey={JSON.stringify(criteria)}
        viewMode="list"
        entries={entries}
        onPressNote={showNote}
        onEndReached={loadMore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xs },
});
