import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';
import { radius, size, space } from '../../theme/tokens';

const COLUMN_HEIGHTS = [
  [140, 90, 170],
  [100, 180, 120],
];

export function TilePlaceholders(): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.grid}>
      {COLUMN_HEIGHTS.map((heights, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {heights.map((height) => (
            <View
              key={height}
              style={{ height, borderRadius: radius.card, backgroundColor: palette.subtleFill }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: size.cardGap, padding: space.lg },
  column: { flex: 1, gap: size.cardGap },
});
