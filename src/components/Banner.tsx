import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { usePalette } from '../hooks/usePalette';
import { layout } from '../theme/layout';
import { radius, size, space } from '../theme/tokens';

interface BannerProps {
  icon: IconName;
  message: string;
  isError?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Buttons. They move under the message when it needs the width. */
  children?: ReactNode;
}

export function Banner({ icon, message, isError, style, children }: BannerProps): ReactNode {
  const palette = usePalette();
  const tone = isError ? 'danger' : 'quiet';

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[
        styles.banner,
        {
          backgroundColor: palette.surface,
          borderColor: isError ? palette.danger : palette.border,
        },
        style,
      ]}
    >
      <View style={[layout.row, styles.message]}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant="help" tone={tone} style={layout.fill}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: radius.card,
  },
  message: {
    flexGrow: 1,
    flexBasis: 190,
    minHeight: size.touchTarget,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
