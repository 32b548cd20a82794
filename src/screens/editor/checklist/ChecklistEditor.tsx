import { type ReactNode, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { AddItemRow } from './AddItemRow';
import { CheckedHeading } from './CheckedHeading';
import { ChecklistProgress } from './ChecklistProgress';
import { ItemRow } from './ItemRow';
import { ListViewport } from './listViewport';
import { ADD_ITEM_ROW, buildRowKeys, CHECKED_HEADING_ROW, getRowItemId } from './rowKeys';
import { useRowDragging } from './useRowDragging';
import { usePalette } from '../../../hooks/usePalette';
import { layout } from '../../../theme/layout';
import { selectItems, useEditor, useEditorState } from '../editorContext';

const INITIAL_ROW_COUNT = 14;

export function ChecklistEditor(): ReactNode {
  const palette = usePalette();

  const editor = useEditor();
  const listRef = useRef<FlatList<string>>(null);
  const [viewport] = useState(() => new ListViewport());
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isExpanded, setExpanded] = useState(true);

  const activeFieldId = useStore(editor.focus.store, (state) => state.activeFieldId);
  // One string compares much faster than a long array does, and this runs on every keystroke.
  const joinedKeys = useEditorState((state) =>
    buildRowKeys(selectItems(state), state.attributes.moveChecked, isExpanded).join(' '),
  );
  const rowKeys = useMemo(() => joinedKeys.split(' '), [joinedKeys]);
  const dragProps = useRowDragging(viewport, rowKeys);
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
          <ItemRow itemId={getRowItemId(rowKey)} isDragged={isActive} onDragStart={drag} />
        )}
      </View>
    ),
    [viewport, isAddItemDocked, isExpanded],
  );

  return (
    <>
      <ChecklistProgress />
      <DraggableFlatList
        ref={listRef}
        testID="checklist"
        data={rowKeys}
        {...dragProps}
        renderItem={renderRow}
        getItemLayout={(keys, index) => viewport.rowLayout.getMetrics(keys ?? [], index)}
        initialNumToRender={INITIAL_ROW_COUNT}

        keyboardShouldPersistTaps="always"
        containerStyle={layout.fill}
        style={layout.fill}
        onContainerLayout={({ layout: { height } }) => {
          viewport.setHeight(height);
          setViewportHeight(height);
        }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      />
      {isAddItemDocked && (
        <View style={{ boxShadow: `0 -1px 0 ${palette.subtleFill}` }}>
          <AddItemRow />
        </View>
      )}
    </>
  );
}
