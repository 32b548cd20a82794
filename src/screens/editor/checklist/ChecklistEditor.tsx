import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { AddItemRow } from './AddItemRow';
import { CheckedHeading } from './CheckedHeading';
import { shiftItem } from './checklistCommands';
import { ChecklistProgress } from './ChecklistProgress';
import { ItemRow } from './ItemRow';
import { ListViewport } from './listViewport';
import { ADD_ITEM_ROW, buildRowKeys, CHECKED_HEADING_ROW } from './rowKeys';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { layout } from '../../../theme/layout';
import { selectItems, useEditor, useEditorState } from '../editorContext';

/** Rows stay mounted within this many viewport heights. */
const WINDOW_SIZE = 3;
const INITIAL_ROW_COUNT = 14;

export function ChecklistEditor(): ReactNode {
  const palette = usePalette();
  const { system } = useServices().device;
  const editor = useEditor();
  const listRef = useRef<FlatList<string>>(null);
  const [viewport] = useState(() => new ListViewport());
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isExpanded, setExpanded] = useState(true);
  const [draggedScreenCount, setDraggedScreenCount] = useState(0);
  const [cellGeneration, setCellGeneration] = useState(0);

  const activeFieldId = useStore(editor.focus.store, (state) => state.activeFieldId);
  const rowKeys = useEditorState(
    useShallow((state) =>
      buildRowKeys(selectItems(state), state.attributes.moveChecked, isExpanded),
    ),
  );
  const isAddItemDocked = viewportHeight > 0 && contentHeight > viewportHeight + 1;

  useEffect(() => {
    if (!activeFieldId || !editor.focus.shouldFollowCaret(activeFieldId)) return;
    const offset = viewport.getRevealOffset(rowKeys, activeFieldId);
    if (offset !== null) listRef.current?.scrollToOffset({ offset, animated: false });
  }, [editor, viewport, activeFieldId, rowKeys, viewportHeight, contentHeight]);

  const renderRow = useCallback(
    ({ item: rowKey, drag, isActive }: RenderItemParams<string>) => (
      <View
        onLayout={(event) => viewport.rowLayout.setHeight(rowKey, event.nativeEvent.layout.height)}
      >
        {rowKey === ADD_ITEM_ROW && !isAddItemDocked && <AddItemRow />}
        {rowKey === CHECKED_HEADING_ROW && (
          <CheckedHeading isExpanded={isExpanded} onToggle={() => setExpanded(!isExpanded)} />
        )}
        {rowKey !== ADD_ITEM_ROW && rowKey !== CHECKED_HEADING_ROW && (
          <ItemRow itemId={rowKey} isDragged={isActive} onDragStart={drag} />
        )}
      </View>
    ),
    [viewport, isAddItemDocked, isExpanded],
  );

  function trackScroll(offset: number): void {
    viewport.setScrollOffset(offset);
    setDraggedScreenCount(viewport.countDraggedScreens());
  }

  function beginDrag(): void {
    system.playHaptic();
    viewport.setDragging(true);
  }

  function finishDrag({ from, to }: DragEndParams<string>): void {
    viewport.setDragging(false);
    setDraggedScreenCount(0);

    const movedDistance = shiftItem(editor, rowKeys[from] ?? '', to - from);
    // Unless the row lands where it was dropped, the list clears its drag offsets only for new keys.
    if (from === to || movedDistance !== to - from) setCellGeneration(cellGeneration + 1);
  }

  return (
    <>
      <ChecklistProgress />
      <DraggableFlatList
        ref={listRef}
        testID="checklist"
        data={rowKeys}
        keyExtractor={(rowKey) => `${cellGeneration}:${rowKey}`}
        renderItem={renderRow}
        getItemLayout={(keys, index) => viewport.rowLayout.getMetrics(keys ?? [], index)}
        initialNumToRender={INITIAL_ROW_COUNT}
        // The window widens during a long drag, or it would unmount the row under the finger.
        windowSize={WINDOW_SIZE + 2 * draggedScreenCount}
        activationDistance={system.dragActivationDistance}
        autoscrollThreshold={60}
        autoscrollSpeed={300}
        keyboardShouldPersistTaps="always"
        containerStyle={layout.fill}
        style={layout.fill}
        onContainerLayout={({ layout: { height } }) => {
          viewport.setHeight(height);
          setViewportHeight(height);
        }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScrollOffsetChange={trackScroll}
        onDragBegin={beginDrag}
        onDragEnd={finishDrag}
      />
      {isAddItemDocked && (
        <View style={{ boxShadow: `0 -1px 0 ${palette.subtleFill}` }}>
          <AddItemRow />
        </View>
      )}
    </>
  );
}
