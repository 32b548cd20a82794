import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { usePalette } from '../../hooks/usePalette';
import { layout } from '../../theme/layout';
import { FLOATING_SHADOW, radius, size, space } from '../../theme/tokens';

export function FloatingButton({ icon, ...props }: TouchableProps & { icon: IconName }): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <Touchable
      {...props}
      style={[
        layout.touchTarget,
        styles.button,
        { backgroundColor: palette.accent, bottom: insets.bottom + space.xl },
      ]}
    >
      <Icon name={icon} size={26} tone="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: space.xl,
    width: size.floatingButton,
    height: size.floatingButton,
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
