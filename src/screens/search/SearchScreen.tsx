import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { SearchFilterChips } from './SearchFilterChips';
import { SearchResultList } from './SearchResultList';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePalette } from '../../hooks/usePalette';
import { EMPTY_SEARCH_FILTER, isSearchFilterSet } from '../../model/filters';
import { parseSearchTerms } from '../../model/search';
import { radius, size, space, typography } from '../../theme/tokens';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(EMPTY_SEARCH_FILTER);
  const terms = parseSearchTerms(query);

  return (
    <Screen>
      <ScreenHeader leading="back">
        <View
          style={[styles.field, { backgroundColor: palette.surface, borderColor: palette.border }]}
        >
          <TextInput
            autoFocus
            aria-label={t('search.title')}
            placeholder={t('search.title')}
            placeholderTextColor={palette.quiet}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            style={[styles.input, { color: palette.text }]}
            onChangeText={setQuery}
          />
          {query !== '' && (
            <IconButton icon="close" label={t('search.clearText')} onPress={() => setQuery('')} />
          )}
        </View>
      </ScreenHeader>
      <SearchFilterChips filter={filter} onChange={setFilter} />
      {terms.length > 0 || isSearchFilterSet(filter) ? (
        <SearchResultList
          criteria={{ terms, filter }}
          onClearFilter={() => setFilter(EMPTY_SEARCH_FILTER)}
        />
      ) : (
        <EmptyState icon="search" title={t('search.idleTitle')} hint={t('search.idleHint')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    marginEnd: space.lg - 6,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: space.lg,
    fontSize: typography.body.fontSize,
  },
});
