import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';
import { usePalette } from '../hooks/usePalette';
import { layout } from '../theme/layout';
import { radius, space } from '../theme/tokens';

const TONES = {
  filled: 'onAccent',
  danger: 'onAccent',
  outlined: 'text',
  plain: 'accentText',
  plainDanger: 'danger',
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof TONES;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const tone = TONES[variant];

  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        layout.touchTarget,
        styles.button,
        variant === 'filled' && { backgroundColor: palette.accent },
        variant === 'danger' && { backgroundColor: palette.danger },
        variant === 'outlined' && {
          borderWidth: 1,
          borderColor: palette.border,
          backgroundColor: palette.surface,
        },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} tone={tone} />
      )}
      <AppText variant="button" tone={tone} style={[layout.shrink, layout.centerText]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
});
