import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import type { Tone } from '../theme/palette';
import { typography } from '../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
}

export function AppText({
  variant = 'row',
  tone = 'text',
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return <Text {...props} style={[typography[variant], { color: palette[tone] }, style]} />;
}
