import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ChangeTimeRow } from './ChangeTimeRow';
import { LinkedEventActions } from './LinkedEventActions';
import { NewEventForm } from './NewEventForm';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { PermissionNotice } from '../../../components/PermissionNotice';
import { Sheet } from '../../../components/Sheet';
import { SheetAction } from '../../../components/SheetAction';
import { useCalendarLink, useDeviceCalendars } from '../../../hooks/useCalendarData';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { getLinkState } from '../../../model/calendar';
import { getStartTime } from '../../../model/noteDate';
import { layout } from '../../../theme/layout';
import type { SessionProps } from '../editorContext';

export function CalendarSheet({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { calendar, device } = useServices();
  const { noteId } = session.state;
  const date = useStore(session.store, (state) => state.attributes.date);
  const hasAccess = usePermission(
    () => calendar.watcher.requestAccess(),
    () => device.calendar.hasPermission(),
  );
  const link = useCalendarLink(noteId);
  const calendars = useDeviceCalendars();
  const [isAdding, setAdding] = useState(date === null);

  if (hasAccess === undefined || link === undefined || calendars === undefined) return null;
  const state = getLinkState(link, hasAccess);

  async function removeDate(): Promise<void> {
    await calendar.unlinkEvent(noteId, 'keep');
    session.setAttributes({ date: null });
  }

  if (isAdding || !date) {
    return (
      <Sheet title={t('tools.calendar')}>
        <NewEventForm session={session} calendars={calendars} hasAccess={hasAccess} />
      </Sheet>
    );
  }

  return (
    <Sheet title={t('tools.calendar')}>
      <View style={layout.paddedColumn}>
        <View>
          <AppText variant="screenTitle">{dates.formatAs('fullDay', getStartTime(date))}</AppText>
          <AppText variant="body">{dates.formatTimeSpan(date)}</AppText>
        </View>
        <View>
          <AppText variant="button" tone={state === 'linked' ? 'accentText' : 'text'}>
            {t(`calendar.state.${state}`)}
          </AppText>
          <AppText variant="help" tone="quiet">
            {t(`calendar.help.${state === 'linked' && !link?.isOwned ? 'attached' : state}`)}
          </AppText>
        </View>
      </View>
      <Divider />
      {state === 'linked' && link && (
        <LinkedEventActions session={session} date={date} link={link} calendars={calendars} />
      )}
      {state === 'noAccess' && (
        <>
          <PermissionNotice message={t('calendar.allowAccess')} />
          <ListRow
            icon="unlink"
            tone="danger"
            label={t('calendar.unlink')}
            onPress={() => calendar.unlinkEvent(noteId, 'keep')}
          />
        </>
      )}
      {(state === 'dated' || state === 'removed') && (
        <>
          <ListRow
            icon="plus"
            tone="accentText"
            label={t(state === 'removed' ? 'calendar.addAgain' : 'calendar.add')}
            onPress={() => setAdding(true)}
          />
          <ChangeTimeRow session={session} date={date} />
          <SheetAction
            icon="close"
            tone="danger"
            label={t('calendar.removeDate')}
            onPress={removeDate}
          />
        </>
      )}
    </Sheet>
  );
}
