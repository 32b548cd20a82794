import { addDays } from 'date-fns/addDays';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayField } from './DayField';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { FormError } from '../../../components/FormError';
import { Sheet } from '../../../components/Sheet';
import { SheetAction } from '../../../components/SheetAction';
import { useEventsWithoutNotes } from '../../../hooks/useCalendarData';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import type { DeviceEvent } from '../../../model/calendar';
import { parseDayKey } from '../../../model/days';
import { layout } from '../../../theme/layout';

interface AttachEventSheetProps {
  initialDay: string;
  onAttach: (event: DeviceEvent) => Promise<void>;
}

export function AttachEventSheet({ initialDay, onAttach }: AttachEventSheetProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [day, setDay] = useState(initialDay);
  const start = parseDayKey(day);
  const { data: events, isError } = useEventsWithoutNotes({
    from: start.getTime(),
    to: addDays(start, 7).getTime() - 1,
  });

  return (
    <Sheet title={t('calendar.attach')}>
      <DayField day={day} onChange={setDay} />
      <Divider />
      <View style={layout.paddedColumn}>
        <AppText variant="help" tone="quiet">
          {t(events?.length === 0 ? 'calendar.attachEmpty' : 'calendar.attachHelp')}
        </AppText>
        {isError && <FormError message={t('errors.calendarFailed')} />}
      </View>
      {events?.map((event, index) => (
        <SheetAction
          key={index}
          icon={event.seriesId === null ? 'calendar' : 'repeat'}
          label={event.title}
          detail={dates.formatNoteDate(event.date)}
          onPress={() => onAttach(event)}
        />
      ))}
    </Sheet>
  );
}
