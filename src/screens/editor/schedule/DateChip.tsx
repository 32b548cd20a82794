import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSheet } from './CalendarSheet';
import { Chip } from '../../../components/Chip';
import { useCalendarAccess, useCalendarLink } from '../../../hooks/useCalendarData';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useServices } from '../../../hooks/useServices';
import { getLinkState } from '../../../model/calendar';
import type { NoteDate } from '../../../model/note';
import { openOverlay } from '../../../store/overlays';
import { runAction } from '../../../store/toasts';
import { useEditor } from '../editorContext';

export function DateChip({ date }: { date: NoteDate }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { calendar } = useServices();
  const { session } = useEditor();
  const { noteId } = session.state;
  const state = getLinkState(useCalendarLink(noteId) ?? null, useCalendarAccess());

  useEffect(() => runAction(() => calendar.watcher.refreshLinks(noteId)), [calendar, noteId]);

  const openSheet = (): void => openOverlay(<CalendarSheet session={session} />);
  if (state === 'removed' || state === 'noAccess') {
    return (
      <Chip
        icon="warning"
        label={`${dates.formatNoteDate(date)} · ${t(`calendar.state.${state}`)}`}
        onPress={openSheet}
      />
    );
  }
  return (
    <Chip
      icon={state === 'linked' ? 'calendarLinked' : 'calendar'}
      label={dates.formatNoteDate(date)}
      onPress={openSheet}
    />
  );
}
