import type { ComponentType, ReactNode } from 'react';

export interface TimePickerProps {
  label: string;
  value: Date;
  is24Hour: boolean;
  isDark: boolean;
  onChange: (value: Date) => void;
  /** Draws the app's own button, for a platform whose picker is a dialog. */
  renderButton: (onPress: () => void) => ReactNode;
}

/** Components that only the platform can draw. */
export interface NativeViews {
  TimePicker: ComponentType<TimePickerProps>;
}
