import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { runAction } from '../store/toasts';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** If it throws or rejects, the user sees the error in a toast. */
  onPress: () => unknown;
}

/** The base of every control. */
export function Touchable({ style, onPress, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => runAction(onPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
