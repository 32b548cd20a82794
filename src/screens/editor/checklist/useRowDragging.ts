import { useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';

import { shiftItem } from './checklistCommands';
import type { ListViewport } from './listViewport';
import { ADD_ITEM_ROW, getRowItemId } from './rowKeys';
import { useServices } from '../../../hooks/useServices';
import { useEditor } from '../editorContext';

/** Rows stay mounted within this many viewport heights. */
const WINDOW_SIZE = 3;

/** Returns the list's props for reordering by drag. */
export function useRowDragging(
  viewport: ListViewport,
  rowKeys: readonly string[],
): Omit<DraggableFlatListProps<string>, 'data' | 'renderItem'> {
  const { system } = useServices().device;
  const editor = useEditor();
  const [draggedScreenCount, setDraggedScreenCount] = useState(0);
  const [dropCount, setDropCount] = useState(0);
  const [adjustedDropCount, setAdjustedDropCount] = useState(0);

  return {
    // The list ends a drag only if some key changes, so one row's key changes on every drop. After a
    // drop outside the item's section all keys do, which clears the offsets that rows still hold.
    keyExtractor: (rowKey) =>
      `${rowKey === ADD_ITEM_ROW ? dropCount : adjustedDropCount}:${rowKey}`,
    // The window widens during a long drag, or it would unmount the row under the finger.
    windowSize: WINDOW_SIZE + 2 * draggedScreenCount,
    activationDistance: system.dragActivationDistance,
    autoscrollThreshold: 60,
    autoscrollSpeed: 300,

    onScrollOffsetChange(offset) {
      viewport.setScrollOffset(offset);
      setDraggedScreenCount(viewport.countDraggedScreens());
    },

    onDragBegin() {
      system.playHaptic();
      viewport.setDragging(true);
    },

    onDragEnd({ from, to }) {
      viewport.setDragging(false);
      setDraggedScreenCount(0);
      setDropCount(dropCount + 1);

      const movedDistance = shiftItem(editor, getRowItemId(rowKeys[from] ?? ''), to - from);
      if (movedDistance !== to - from) setAdjustedDropCount(adjustedDropCount + 1);
    },
  };
}
