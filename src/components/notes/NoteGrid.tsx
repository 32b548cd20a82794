import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GridCell } from './GridCell';
import { NoteTile } from './NoteTile';
import { SectionHeading } from './SectionHeading';
import type { GridEntry } from '../../model/sections';
import type { Settings } from '../../model/settings';
import type { NoteSummary } from '../../model/summary';
import { layout } from '../../theme/layout';
import { size, space } from '../../theme/tokens';

const MIN_COLUMN_COUNT = 2;
const MIN_COLUMN_WIDTH = 220;
// A note that moves to the top should come into view, not push the scroll position down.
const SCROLL_ANCHORING = { disabled: true };

interface NoteGridProps {
  /** The grid scrolls back to the top when this changes. */
  listKey: string;
  viewMode: Settings['viewMode'];
  entries: readonly GridEntry[];
  /** Set only during multi-select. */
  selectedIds?: ReadonlySet<string>;
  onPressNote: (note: NoteSummary) => void;
  onLongPressNote?: (note: NoteSummary) => void;
  onEndReached: () => void;
}

export const NoteGrid = memo(function NoteGrid({
  listKey,
  viewMode,
  entries,
  selectedIds,
  onPressNote,
  onLongPressNote,
  onEndReached,
}: NoteGridProps): ReactNode {
  const listRef = useRef<FlashListRef<GridEntry>>(null);
  const [gridColumnCount, setGridColumnCount] = useState(MIN_COLUMN_COUNT);
  const columnCount = viewMode === 'list' ? 1 : gridColumnCount;

  useEffect(() => listRef.current?.scrollToTop(), [listKey]);

  function renderEntry({ item: entry }: { item: GridEntry }): ReactElement {
    if (entry.type === 'heading') return <SectionHeading section={entry.section} />;
    return (
      <NoteTile
        note={entry.note}
        highlights={entry.highlights}
        isSelected={selectedIds?.has(entry.key)}
        onPress={onPressNote}
        onLongPress={onLongPressNote}
      />
    );
  }

  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) =>
        setGridColumnCount(
          Math.max(MIN_COLUMN_COUNT, Math.floor(nativeEvent.layout.width / MIN_COLUMN_WIDTH)),
        )
      }
    >
      <FlashList
        key={columnCount}
        ref={listRef}
        testID="note-grid"
        masonry
        numColumns={columnCount}
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => (entry.type === 'note' ? entry.note.preview.type : entry.type)}
        overrideItemLayout={(itemLayout, entry) => {
          itemLayout.span = entry.type === 'heading' ? columnCount : 1;
        }}
        renderItem={renderEntry}
        CellRendererComponent={GridCell}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: space.lg - size.cardGap / 2,
    paddingBottom: size.floatingButton + 2 * space.xl,
  },
});
