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

export interface QrCameraProps {
  /** Called on every frame that shows a code. */
  onScan: (text: string) => void;
  onError: () => void;
}

/** Components that only the platform can draw. */
export interface NativeViews {
  QrCamera: ComponentType<QrCameraProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
