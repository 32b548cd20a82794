import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shiftItem } from './checklistCommands';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { SheetAction } from '../../../components/SheetAction';
import { Touchable } from '../../../components/Touchable';
import { openOverlay } from '../../../store/overlays';
import { layout } from '../../../theme/layout';
import { useEditor } from '../editorContext';

interface DragHandleProps {
  itemId: string;
  name: string;
  isDragged: boolean;
  onDragStart: () => void;
}

/** A touch drags. A screen reader or a keyboard gets Move up and Move down. */
export function DragHandle({ itemId, name, isDragged, onDragStart }: DragHandleProps): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor();
  const label = t('checklist.reorder', { name });

  const openMoveSheet = (): void =>
    openOverlay(
      <Sheet title={label}>
        <SheetAction
          icon="up"
          label={t('checklist.moveUp')}
          onPress={() => shiftItem(editor, itemId, -1)}
        />
        <SheetAction
          icon="down"
          label={t('checklist.moveDown')}
          onPress={() => shiftItem(editor, itemId, 1)}
        />
      </Sheet>,
    );

  return (
    <Touchable
      aria-label={label}
      accessibilityActions={[
        { name: 'moveUp', label: t('checklist.moveUp') },
        { name: 'moveDown', label: t('checklist.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        shiftItem(editor, itemId, nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      // Releasing a mouse drag also counts as a press.
      onPress={() => !isDragged && openMoveSheet()}
    >
      <View
        testID="drag-handle"
        style={[layout.touchTarget, styles.grip]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={onDragStart}
      >
        <Icon name="grip" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grip: { opacity: 0.7 },
});
