import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { usePalette } from '../hooks/usePalette';
import { size as sizes } from '../theme/tokens';

interface CheckboxProps {
  checked: boolean | 'mixed';
  size?: number;
}

/** Only the picture. The control around it carries the role and state. */
export function Checkbox({ checked, size = sizes.icon }: CheckboxProps): ReactNode {
  const palette = usePalette();
  const colors = checked
    ? { backgroundColor: palette.accent }
    : { borderColor: palette.quiet, borderWidth: size < sizes.icon ? 1.5 : 2 };

  return (
    <View style={[styles.box, colors, { width: size, height: size, borderRadius: size / 4 }]}>
      {checked && (
        <Icon name={checked === 'mixed' ? 'minus' : 'check'} size={size - 4} tone="onAccent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
