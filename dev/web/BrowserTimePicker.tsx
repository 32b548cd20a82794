import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';

import type { TimePickerProps } from '../../src/ports/views';

export function BrowserTimePicker({ label, value, isDark, onChange }: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      className="time-picker"
      aria-label={label}
      defaultValue={lightFormat(value, 'HH:mm')}
      style={{ colorScheme: isDark ? 'dark' : 'light' }}
      onChange={({ target }) => target.value && onChange(new Date(`2000-01-01T${target.value}`))}
    />
  );
}
