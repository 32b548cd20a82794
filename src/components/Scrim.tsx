import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useOverlay } from '../hooks/useOverlay';
import { usePalette } from '../hooks/usePalette';
import { layout } from '../theme/layout';
import { MOTION_DURATION_MS } from '../theme/tokens';

/** Dims the screen behind an overlay. */
export function Scrim({ closesOnPress }: { closesOnPress: boolean }): ReactNode {
  const palette = usePalette();
  const { isClosing, close } = useOverlay();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: MOTION_DURATION_MS }));
  }, [isClosing, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, fadeStyle]}
    >
      {closesOnPress && <Pressable tabIndex={-1} onPress={close} style={layout.fill} />}
    </Animated.View>
  );
}
