import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { space } from '../theme/tokens';

export function Divider(): ReactNode {
  const palette = usePalette();
  return <View style={{ height: 1, marginVertical: space.xs, backgroundColor: palette.border }} />;
}
