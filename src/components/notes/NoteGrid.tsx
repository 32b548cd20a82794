import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { NoteTile } from './NoteTile';
import { SectionHeading } from './SectionHeading';
import { useSetting } from '../../hooks/useServices';
import type { GridEntry } from '../../model/sections';
import type { NoteSummary } from '../../model/summary';
import { size, space } from '../../theme/tokens';

const MIN_COLUMN_WIDTH = 220;
// A note that moves to the top should come into view, not push the scroll position down.
const SCROLL_ANCHORING = { disabled: true };

interface NoteGridProps {
  entries: readonly GridEntry[];
  onPressNote: (note: NoteSummary) => void;
  onEndReached: () => void;
}

export const NoteGrid = memo(function NoteGrid({
  entries,
  onPressNote,
  onEndReached,
}: NoteGridProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const columnCount =
    useSetting('viewMode') === 'list' ? 1 : Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH));

  return (
    <FlashList
      key={columnCount}
      testID="note-grid"
      masonry
      numColumns={columnCount}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => (entry.type === 'note' ? entry.note.preview.type : entry.type)}
      overrideItemLayout={(itemLayout, entry) => {
        itemLayout.span = entry.type === 'heading' ? columnCount : 1;
      }}
      renderItem={({ item: entry }) =>
        entry.type === 'heading' ? (
          <SectionHeading section={entry.section} />
        ) : (
          <NoteTile note={entry.note} onPress={onPressNote} />
        )
      }
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.lg - size.cardGap / 2,
    paddingBottom: size.floatingButton + 2 * space.xl,
  },
});
