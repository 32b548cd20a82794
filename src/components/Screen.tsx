import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../hooks/usePalette';
import { layout } from '../theme/layout';

interface ScreenProps {
  backgroundColor?: string;
  children: ReactNode;
}

/** Paints the whole window, status bar included, and keeps its children in the safe area. */
export function Screen({ backgroundColor, children }: ScreenProps): ReactNode {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        layout.fill,
        {
          backgroundColor: backgroundColor ?? palette.page,
          paddingTop: top,
          paddingBottom: bottom,
          paddingHorizontal: Math.max(left, right),
        },
      ]}
    >
      {children}
    </View>
  );
}
