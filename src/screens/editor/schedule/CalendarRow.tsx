import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { DeviceCalendar } from '../../../model/calendar';
import { openOverlay } from '../../../store/overlays';
import { radius } from '../../../theme/tokens';

interface CalendarRowProps {
  /** The title of the sheet that lists the writable calendars. */
  title: string;
  calendars: readonly DeviceCalendar[];
  selected: DeviceCalendar;
  onSelect: (calendarId: string) => unknown;
}

function describeCalendar({ title, account, color }: DeviceCalendar): {
  label: string;
  detail: string;
  leading: ReactNode;
} {
  return {
    label: title,
    detail: account,
    leading: <View style={[styles.swatch, { backgroundColor: color }]} />,
  };
}

export function CalendarRow({ title, calendars, selected, onSelect }: CalendarRowProps): ReactNode {
  const choices = calendars
    .filter(({ isWritable }) => isWritable)
    .map((calendar) => ({ value: calendar.id, ...describeCalendar(calendar) }));

  return (
    <ListRow
      {...describeCalendar(selected)}
      accessibilityHint={title}
      trailing={<Icon name="expand" size={18} />}
      onPress={() =>
        openOverlay(
          <ChoiceSheet
            title={title}
            choices={choices}
            selected={selected.id}
            onSelect={onSelect}
          />,
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 16, height: 16, margin: 3, borderRadius: radius.pill },
});
