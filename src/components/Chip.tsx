import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable } from './Touchable';
import { usePalette } from '../hooks/usePalette';
import { layout } from '../theme/layout';
import { radius, size, space } from '../theme/tokens';

interface ChipProps {
  label: string;
  icon?: IconName;
  colorId?: number;
  role?: 'button' | 'link' | 'checkbox' | 'radio';
  isSelected?: boolean;
  onPress: () => unknown;
}

export function Chip({
  label,
  icon,
  colorId,
  role = 'button',
  isSelected = false,
  onPress,
}: ChipProps): ReactNode {
  const palette = usePalette();
  const tone = isSelected ? 'accentText' : 'quiet';
  const colors = isSelected
    ? { backgroundColor: palette.tint, borderColor: palette.accent }
    : { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <Touchable
      role={role}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, colors]}>
        {icon && <Icon name={icon} size={size.smallIcon} tone={tone} />}
        {colorId !== undefined && <ColorDot colorId={colorId} />}
        <AppText variant="chip" tone={tone} numberOfLines={1} style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
