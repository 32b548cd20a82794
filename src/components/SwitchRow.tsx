import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';
import { usePalette } from '../hooks/usePalette';
import { radius } from '../theme/tokens';

interface SwitchRowProps extends Omit<ListRowProps, 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch: one large target, and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const trackStyle = value
    ? ({
        backgroundColor: palette.accent,
        borderColor: palette.accent,
        alignItems: 'flex-end',
      } as const)
    : { borderColor: palette.quiet };

  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <View
            style={[styles.thumb, { backgroundColor: value ? palette.onAccent : palette.quiet }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 44, padding: 3, borderWidth: 1.5, borderRadius: radius.pill },
  thumb: { width: 18, height: 18, borderRadius: radius.pill },
});
