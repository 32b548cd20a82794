import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { TimePickerProps } from '../ports/views';

export function TimePicker({
  label,
  value,
  is24Hour,
  isDark,
  onChange,
  renderButton,
}: TimePickerProps): ReactNode {
  const onValueChange = (_event: unknown, date: Date): void => onChange(date);

  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({ mode: 'time', value, is24Hour, onValueChange }),
    );
  }
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={label}
      themeVariant={isDark ? 'dark' : 'light'}
      value={value}
      onValueChange={onValueChange}
    />
  );
}
