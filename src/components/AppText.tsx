import { type ReactNode, useContext } from 'react';
import { I18nManager, StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { type Direction, getTextDirection } from '../model/languages';
import { DirectionContext } from '../store/contexts';
import type { Tone } from '../theme/palette';
import { typography } from '../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** The text is aligned by the direction of this string, and not by the interface's. */
  alignedBy?: string;
}

function getTextAlign(direction: Direction): 'left' | 'right' {
  // React Native swaps the two in a right-to-left layout.
  return (direction === 'rtl') === I18nManager.getConstants().isRTL ? 'left' : 'right';
}

export function AppText({
  variant = 'row',
  tone = 'text',
  alignedBy = '',
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const layoutDirection = useContext(DirectionContext);
  const textAlign = getTextAlign(getTextDirection(alignedBy) ?? layoutDirection);

  return <Text {...props} style={[styles[variant], { color: palette[tone], textAlign }, style]} />;
}

const styles = StyleSheet.create(typography);
