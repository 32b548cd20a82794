import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfHour } from 'date-fns/startOfHour';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayField } from './DayField';
import { TimeField } from './TimeField';
import { SelectRow } from '../../../components/SelectRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatDuration } from '../../../i18n/dateFormatter';
import type { NoteDate } from '../../../model/note';
import { combineDayAndTime, getStartDay } from '../../../model/noteDate';

const DEFAULT_DURATION_MINUTES = 60;
const DURATION_MINUTES = [15, 30, 60, 90, 120, 180, 240, 480];

interface NoteDateFieldsProps {
  date: NoteDate;
  onChange: (date: NoteDate) => void;
}

function buildTimedDate(day: string, time: Date, durationMinutes: number): NoteDate {
  const startAt = combineDayAndTime(day, time);
  return { allDay: false, startAt, endAt: addMinutes(startAt, durationMinutes).getTime() };
}

export function NoteDateFields({ date, onChange }: NoteDateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const day = getStartDay(date);
  const time = date.allDay ? startOfHour(addHours(new Date(), 1)) : new Date(date.startAt);
  const duration = date.allDay
    ? DEFAULT_DURATION_MINUTES
    : differenceInMinutes(date.endAt, date.startAt);
  const durations = [...new Set([...DURATION_MINUTES, duration])].sort(
    (first, second) => first - second,
  );

  const changeDay = (nextDay: string, allDay: boolean): void =>
    onChange(allDay ? { allDay, day: nextDay } : buildTimedDate(nextDay, time, duration));

  return (
    <>
      <DayField day={day} onChange={(nextDay) => changeDay(nextDay, date.allDay)} />
      <SwitchRow
        icon="allDay"
        label={t('date.allDay')}
        value={date.allDay}
        onChange={(allDay) => changeDay(day, allDay)}
      />
      {!date.allDay && (
        <>
          <TimeField
            time={time}
            onChange={(nextTime) => onChange(buildTimedDate(day, nextTime, duration))}
          />
          <SelectRow
            icon="duration"
            title={t('date.duration')}
            choices={durations.map((value) => ({ value, label: formatDuration(value) }))}
            selected={duration}
            onSelect={(minutes) => onChange(buildTimedDate(day, time, minutes))}
          />
        </>
      )}
    </>
  );
}
