import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Text that a screen reader speaks when it changes. On a phone, `aria-live` does nothing on text. */
export function LiveText({ text, ...props }: AppTextProps & { text: string }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <AppText {...props} aria-live="polite">
      {text}
    </AppText>
  );
}
