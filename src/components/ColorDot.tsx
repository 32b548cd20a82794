import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { radius } from '../theme/tokens';

interface ColorDotProps {
  colorId: number;
  diameter?: number;
}

export function ColorDot({ colorId, diameter = 12 }: ColorDotProps): ReactNode {
  const palette = usePalette();
  const colors =
    colorId === 0
      ? { borderWidth: 1.5, borderColor: palette.quiet }
      : { backgroundColor: palette.dotColors[colorId] };
  return <View style={[styles.dot, colors, { width: diameter, height: diameter }]} />;
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.pill },
});
