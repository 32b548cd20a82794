import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { askEventAction } from './askEventAction';
import { CalendarRow } from './CalendarRow';
import { ChangeTimeRow } from './ChangeTimeRow';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../hooks/useServices';
import type { CalendarLink, DeviceCalendar } from '../../../model/calendar';
import type { NoteDate } from '../../../model/note';
import type { SessionProps } from '../editorContext';

interface LinkedEventActionsProps extends SessionProps {
  date: NoteDate;
  link: CalendarLink;
  calendars: readonly DeviceCalendar[];
}

export function LinkedEventActions({
  session,
  date,
  link,
  calendars,
}: LinkedEventActionsProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const calendar = calendars.find(({ id }) => id === link.calendarId);

  async function unlinkEvent(): Promise<void> {
    const eventAction = link.isOwned ? await askEventAction() : 'keep';
    if (eventAction) await services.calendar.unlinkEvent(link.noteId, eventAction);
  }

  return (
    <>
      {link.isOwned && calendar && (
        <CalendarRow
          title={t('calendar.move')}
          calendars={calendars}
          selected={calendar}
          onSelect={(calendarId) => services.calendar.moveEvent(link.noteId, calendarId)}
        />
      )}
      {link.isOwned && <ChangeTimeRow session={session} date={date} />}
      <ListRow
        icon="open"
        label={t('calendar.open')}
        onPress={() => services.calendar.showEvent(link)}
      />
      <ListRow icon="unlink" tone="danger" label={t('calendar.unlink')} onPress={unlinkEvent} />
    </>
  );
}
