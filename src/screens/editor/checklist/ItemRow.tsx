import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  changeItemText,
  deleteItem,
  joinWithItemAbove,
  setItemChecked,
  splitAtSelection,
} from './checklistCommands';
import { DragHandle } from './DragHandle';
import { ItemSuggestions } from './ItemSuggestions';
import { Checkbox } from '../../../components/Checkbox';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { usePalette } from '../../../hooks/usePalette';
import { useServices } from '../../../hooks/useServices';
import { findItem } from '../../../model/checklist';
import { layout } from '../../../theme/layout';
import { FLOATING_SHADOW, radius, size, space, typography } from '../../../theme/tokens';
import { selectItems, useEditor, useEditorState } from '../editorContext';
import { EditorInput } from '../EditorInput';

interface ItemRowProps {
  itemId: string;
  isDragged: boolean;
  onDragStart: () => void;
}

export const ItemRow = memo(function ItemRow({
  itemId,
  isDragged,
  onDragStart,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { system } = useServices().device;
  const editor = useEditor();
  const item = useEditorState((state) => findItem(selectItems(state), itemId));
  const isActive = useStore(editor.focus.store, (state) => state.activeFieldId === itemId);

  if (!item) return null;
  const name = item.text.trim() || t('checklist.emptyItem');

  return (
    <View
      testID={isDragged ? 'dragged-item' : undefined}
      style={isDragged && [styles.dragged, { backgroundColor: palette.surface }]}
    >
      <View style={styles.row}>
        <DragHandle itemId={itemId} name={name} isDragged={isDragged} onDragStart={onDragStart} />
        <Touchable
          role="checkbox"
          aria-label={name}
          aria-checked={item.checked}
          style={[layout.touchTarget, styles.checkbox]}
          onPress={() => {
            system.playHaptic();
            setItemChecked(editor, itemId, !item.checked);
          }}
        >
          <Checkbox checked={item.checked} />
        </Touchable>
        <EditorInput
          fieldId={itemId}
          aria-label={t('checklist.item')}
          placeholder={isActive ? t('checklist.item') : undefined}
          value={item.text}
          scrollEnabled={false}
          style={[styles.text, item.checked && [layout.strikethrough, { color: palette.quiet }]]}
          onChangeText={(text) => changeItemText(editor, itemId, text)}
          onEnter={(selection) => splitAtSelection(editor, itemId, selection)}
          onBackspaceAtStart={() => joinWithItemAbove(editor, itemId)}
        />
        <Touchable
          aria-label={t('common.deleteNamed', { name })}
          style={layout.touchTarget}
          onPress={() => deleteItem(editor, itemId)}
        >
          <Icon name="close" size={18} />
        </Touchable>
      </View>
      {isActive && <ItemSuggestions itemId={itemId} />}
    </View>
  );
});

const TEXT_PADDING = (size.touchTarget - typography.body.lineHeight) / 2;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingEnd: 6 },
  dragged: { borderRadius: radius.md, boxShadow: FLOATING_SHADOW },
  checkbox: { paddingEnd: space.md },
  text: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    paddingTop: TEXT_PADDING,
    paddingBottom: TEXT_PADDING,
  },
});
