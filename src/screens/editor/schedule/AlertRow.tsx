import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '../../../components/SelectRow';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { formatDuration } from '../../../i18n/dateFormatter';

const TIMED_ALERT_MINUTES = [0, 10, 30, 60, 24 * 60];
/** An all-day event starts at midnight, so these are 09:00 that day and 18:00 the day before. */
const ALL_DAY_ALERT_MINUTES = [-9 * 60, 6 * 60];

interface AlertRowProps {
  isAllDay: boolean;
  minutesBefore: number | null;
  onChange: (minutesBefore: number | null) => void;
}

export function AlertRow({ isAllDay, minutesBefore, onChange }: AlertRowProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();

  function formatAlert(minutes: number | null): string {
    if (minutes === null) return t('alert.none');
    if (isAllDay)
      return t(minutes < 0 ? 'alert.sameDay' : 'alert.dayBefore', {
        time: dates.formatTime(new Date(2000, 0, 2, 0, -minutes)),
      });
    return minutes === 0
      ? t('alert.atStart')
      : t('alert.before', { duration: formatDuration(minutes) });
  }

  const values = [null, ...(isAllDay ? ALL_DAY_ALERT_MINUTES : TIMED_ALERT_MINUTES)];
  return (
    <SelectRow
      icon="reminder"
      title={t('alert.title')}
      choices={values.map((value) => ({ value, label: formatAlert(value) }))}
      selected={minutesBefore}
      onSelect={onChange}
    />
  );
}
