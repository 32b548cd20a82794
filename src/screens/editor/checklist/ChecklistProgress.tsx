import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../../components/AppText';
import { usePalette } from '../../../hooks/usePalette';
import { getProgress } from '../../../model/checklist';
import { layout } from '../../../theme/layout';
import { radius, space } from '../../../theme/tokens';
import { selectItems, useEditorState } from '../editorContext';

export function ChecklistProgress(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { checkedCount, itemCount } = useEditorState(
    useShallow((state) => getProgress(selectItems(state))),
  );

  // The empty row keeps its height, so that the first letter typed does not shift the list.
  return (
    <View style={[layout.row, styles.row]}>
      {itemCount > 0 && (
        <>
          <View style={[styles.track, { backgroundColor: palette.subtleFill }]}>
            <View style={{ flex: checkedCount / itemCount, backgroundColor: palette.accent }} />
            <View style={{ flex: 1 - checkedCount / itemCount }} />
          </View>
          <AppText variant="caption" tone="quiet">
            {t('note.progress', { checked: checkedCount, total: itemCount })}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 24, gap: space.md, paddingHorizontal: space.lg },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 4,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
