import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Scrim } from './Scrim';
import { useOverlay } from '../hooks/useOverlay';

interface ModalRegionProps {
  title: string;
  role: 'dialog' | 'alertdialog';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What sheets and dialogs share: the scrim, and taking focus from the screen behind. */
export function ModalRegion({ title, role, style, children }: ModalRegionProps): ReactNode {
  const { close } = useOverlay();

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View
      role={role}
      aria-modal
      aria-label={title}
      onAccessibilityEscape={close}
      style={[StyleSheet.absoluteFill, style]}
    >
      {/* A stray tap beside a dialog must not discard what was typed in it. */}
      <Scrim closesOnPress={role === 'dialog'} />
      {children}
    </View>
  );
}
