import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, type ListRowProps } from '../components/ListRow';
import { usePalette } from '../hooks/usePalette';
import { radius, space } from '../theme/tokens';

export function DrawerRow({
  isCurrent = false,
  ...props
}: ListRowProps & { isCurrent?: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <ListRow
      {...props}
      accessibilityState={{ selected: isCurrent }}
      aria-current={isCurrent}
      tone={isCurrent ? 'accentText' : undefined}
      style={[styles.row, isCurrent && { backgroundColor: palette.tint }]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    marginHorizontal: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
});
