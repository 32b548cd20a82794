import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertRow } from './AlertRow';
import { AttachEventSheet } from './AttachEventSheet';
import { CalendarRow } from './CalendarRow';
import { EventPreview } from './EventPreview';
import { NoteDateFields } from './NoteDateFields';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { FormError } from '../../../components/FormError';
import { PermissionNotice } from '../../../components/PermissionNotice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useOverlay } from '../../../hooks/useOverlay';
import { useServices, useSetting } from '../../../hooks/useServices';
import { useSubmission } from '../../../hooks/useSubmission';
import { chooseCalendar, type DeviceCalendar, type DeviceEvent } from '../../../model/calendar';
import { toDayKey } from '../../../model/days';
import { buildEventFields } from '../../../model/eventMerge';
import type { NoteDate } from '../../../model/note';
import { getStartDay } from '../../../model/noteDate';
import { openOverlay } from '../../../store/overlays';
import { postToast } from '../../../store/toasts';
import { layout } from '../../../theme/layout';
import type { SessionProps } from '../editorContext';

interface NewEventFormProps extends SessionProps {
  calendars: readonly DeviceCalendar[];
  hasAccess: boolean;
}

export function NewEventForm({ session, calendars, hasAccess }: NewEventFormProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { close } = useOverlay();
  const { noteId, attributes, locked } = session.state;
  const [date, setDate] = useState<NoteDate>(
    () => attributes.date ?? { allDay: true, day: toDayKey(Date.now()) },
  );
  const [alertMinutesBefore, setAlertMinutesBefore] = useState<number | null>(null);
  const [includesText, setIncludesText] = useState(false);
  const calendar = chooseCalendar(calendars, useSetting('lastCalendarId'));
  const { title } = buildEventFields(
    { ...session.draft, id: noteId, locked, date },
    false,
    t('note.untitled'),
  );

  function changeDate(nextDate: NoteDate): void {
    if (nextDate.allDay !== date.allDay) setAlertMinutesBefore(null);
    setDate(nextDate);
  }

  const { submit, isBusy, errorMessage } = useSubmission(async () => {
    session.setAttributes({ date });
    if (calendar) {
      await session.ensureStored();
      await services.calendar.addEvent(noteId, {
        calendarId: calendar.id,
        alertMinutesBefore,
        includesText,
      });
      postToast(t('calendar.added', { name: calendar.title }));
    }
    close();
  });

  async function attachEvent(event: DeviceEvent): Promise<void> {
    await session.ensureStored();
    await services.calendar.attachEvent(noteId, event);
    close();
  }

  return (
    <>
      {!calendar && (
        <PermissionNotice message={t(hasAccess ? 'calendar.noWritable' : 'calendar.refused')} />
      )}
      <NoteDateFields date={date} onChange={changeDate} />
      {calendar && (
        <>
          <AlertRow
            isAllDay={date.allDay}
            minutesBefore={alertMinutesBefore}
            onChange={setAlertMinutesBefore}
          />
          <Divider />
          <CalendarRow
            title={t('calendar.choose')}
            calendars={calendars}
            selected={calendar}
            onSelect={(lastCalendarId) => services.changeSettings({ lastCalendarId })}
          />
          {!locked && (
            <SwitchRow
              icon="text"
              label={t('calendar.includeText')}
              detail={t('calendar.includeTextHelp')}
              value={includesText}
              onChange={setIncludesText}
            />
          )}
        </>
      )}
      <View style={layout.paddedColumn}>
        {calendar && <EventPreview title={title} includesText={includesText} />}
        <FormError message={errorMessage} />
        <Button
          label={t(calendar ? 'calendar.add' : 'calendar.saveDate')}
          isBusy={isBusy}
          onPress={submit}
        />
      </View>
      {hasAccess && (
        <Button
          variant="plain"
          label={t('calendar.attach')}
          onPress={() =>
            openOverlay(<AttachEventSheet initialDay={getStartDay(date)} onAttach={attachEvent} />)
          }
        />
      )}
    </>
  );
}
