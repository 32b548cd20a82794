import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DayField } from './DayField';
import { TimeField } from './TimeField';
import { Button } from '../../../components/Button';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { FormError } from '../../../components/FormError';
import { PermissionNotice } from '../../../components/PermissionNotice';
import { Sheet } from '../../../components/Sheet';
import { useOverlay } from '../../../hooks/useOverlay';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { useSubmission } from '../../../hooks/useSubmission';
import { toDayKey } from '../../../model/days';
import { type Reminder, REPEAT_RULES } from '../../../model/note';
import { combineDayAndTime } from '../../../model/noteDate';
import { getNextOccurrence, reviseReminder } from '../../../model/reminders';
import { layout } from '../../../theme/layout';
import type { SessionProps } from '../editorContext';
import { ExactAlarmNotice } from './ExactAlarmNotice';

export function ReminderSheet({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const { reminders, device } = useServices();
  const { close } = useOverlay();
  const hasPermission = usePermission(
    () => reminders.requestPermission(),
    () => device.notifications.hasPermission(),
  );

  const [current] = useState(session.state.attributes.reminder);
  const [nextOccurrence] = useState(() => getNextOccurrence(current, Date.now()));
  const [time, setTime] = useState(
    () => new Date(nextOccurrence ?? startOfHour(addHours(Date.now(), 1))),
  );
  const [day, setDay] = useState(toDayKey(time));
  const [repeat, setRepeat] = useState(current?.repeat ?? 'none');

  function applyReminder(reminder: Reminder | null): void {
    session.setAttributes({ reminder });
    close();
  }

  const { submit, errorMessage } = useSubmission(async () =>
    applyReminder(
      reviseReminder(current, { fireAt: combineDayAndTime(day, time), repeat }, Date.now()),
    ),
  );

  return (
    <Sheet title={t('tools.reminder')}>
      {hasPermission === false && <PermissionNotice message={t('reminder.refused')} />}
      {hasPermission && device.android && <ExactAlarmNotice system={device.android.system} />}
      <DayField day={day} onChange={setDay} />
      <TimeField time={time} onChange={setTime} />
      <View style={layout.paddedColumn}>
        <FormError message={errorMessage} />
        <ChoiceGroup
          label={t('reminder.repeat')}
          options={REPEAT_RULES}
          value={repeat}
          getLabel={(rule) => t(`reminder.rules.${rule}`)}
          onChange={setRepeat}
        />
        <Button label={t('reminder.set')} onPress={submit} />
      </View>
      {nextOccurrence !== undefined && (
        <Button
          variant="plainDanger"
          label={t('reminder.remove')}
          onPress={() => applyReminder(null)}
        />
      )}
    </Sheet>
  );
}
