import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { layout } from '../../theme/layout';
import { radius, space } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { IconName } from '../icons';

interface TagProps {
  label: string;
  icon?: IconName;
}

/** A small, read-only chip. */
export function Tag({ label, icon }: TagProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: palette.subtleFill }]}>
      {icon && <Icon name={icon} size={12} tone="text" />}
      <AppText variant="caption" numberOfLines={1} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
