import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { IconName } from '../icons';
import { Touchable } from '../Touchable';

export interface SelectionProps {
  noteIds: readonly string[];
  /** Leaves multi-select. */
  onDone: () => void;
}

interface BarAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

export function ActionBar({ actions }: { actions: readonly BarAction[] }): ReactNode {
  const palette = usePalette();

  return (
    <View role="toolbar" style={[styles.bar, { borderColor: palette.border }]}>
      {actions.map(({ icon, label, onPress }) => {
        const tone = icon === 'trash' ? 'danger' : 'text';
        return (
          <Touchable key={icon} style={[layout.touchTarget, styles.action]} onPress={onPress}>
            <Icon name={icon} tone={tone} />
            <AppText variant="caption" tone={tone} numberOfLines={1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: space.xs },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.xxs,
    paddingVertical: 10,
  },
});
