import { StackActions } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChecklistOptions } from './ChecklistOptions';
import { ShareActions } from './ShareActions';
import { Divider } from '../../../components/Divider';
import { Sheet } from '../../../components/Sheet';
import { SheetAction } from '../../../components/SheetAction';
import { readCalendarLink } from '../../../db/calendarLinks';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCalendarAccess } from '../../../hooks/useCalendarData';
import { useNoteActions } from '../../../hooks/useNoteActions';
import { useServices } from '../../../hooks/useServices';
import { convertDraft } from '../../../model/draft';
import { formatContent } from '../../../model/listText';
import { getContentText, isDraftEmpty } from '../../../model/note';
import { postToast } from '../../../store/toasts';
import { reportSplitLines } from '../checklist/checklistCommands';
import type { SessionProps } from '../editorContext';
import { VersionsSheet } from './VersionsSheet';
import { openOverlay } from '../../../store/overlays';
import { askEventAction } from '../schedule/askEventAction';

export function MoreSheet({ session }: SessionProps): ReactNode {
  const { t } = useTranslation();
  const { calendar, database, device, notes } = useServices();
  const hasCalendarAccess = useCalendarAccess();
  const { navigation } = useAppNavigation();
  const { archiveNotes, unarchiveNotes, trashNotes } = useNoteActions();
  // A snapshot, so that the rows do not change while the sheet slides away.
  const [{ noteId, attributes, history, locked }] = useState(session.state);
  const draft = history.present;
  const isChecklist = draft.content.type === 'checklist';
  const isEmpty = isDraftEmpty(draft);
  const isUnstored = isEmpty && session.isNewNote;

  function convertNote(): void {
    session.editDraft(convertDraft(session.draft, session.createId));
    reportSplitLines(getContentText(draft.content));
  }

  async function copyContent(): Promise<void> {
    await device.system.copyText(formatContent(draft.content) || draft.title);
    postToast(t('toast.copied'));
  }

  async function cloneAndOpen(): Promise<void> {
    await session.autosaver.flushChanges();
    navigation.dispatch(StackActions.replace('Editor', { noteId: await notes.cloneNote(noteId) }));
    postToast(t('toast.cloned'));
  }

  async function toggleArchived(): Promise<void> {
    await session.autosaver.flushChanges();
    await (attributes.archived ? unarchiveNotes : archiveNotes)([noteId]);
    navigation.goBack();
  }

  async function moveToTrash(): Promise<void> {
    await session.autosaver.flushChanges();
    const link = await database.read((reader) => readCalendarLink(reader, noteId));
    const eventAction =
      link?.status === 'linked' && link.isOwned && hasCalendarAccess
        ? await askEventAction()
        : 'keep';
    if (!eventAction) return;

    await trashNotes(
      [noteId],
      eventAction === 'remove' ? () => calendar.removeEventIfTrashed(noteId) : undefined,
    );
  }

  return (
    <Sheet title={t('editor.more')}>
      {isChecklist && <ChecklistOptions session={session} />}
      <SheetAction
        icon={isChecklist ? 'text' : 'checklist'}
        label={t(isChecklist ? 'more.toText' : 'more.toChecklist')}
        onPress={convertNote}
      />
      {!locked && (
        <SheetAction
          icon="history"
          label={t('versions.title')}
          onPress={() => openOverlay(<VersionsSheet session={session} />)}
        />
      )}
      <Divider />
      <SheetAction icon="copy" label={t('more.copy')} disabled={isEmpty} onPress={copyContent} />
      <SheetAction icon="clone" label={t('more.clone')} disabled={isEmpty} onPress={cloneAndOpen} />
      <ShareActions session={session} disabled={isEmpty} />
      <Divider />
      <SheetAction
        icon={attributes.archived ? 'unarchive' : 'archive'}
        label={t(attributes.archived ? 'more.unarchive' : 'more.archive')}
        disabled={isUnstored}
        onPress={toggleArchived}
      />
      <SheetAction
        icon="trash"
        tone="danger"
        label={t('common.delete')}
        onPress={isUnstored ? navigation.goBack : moveToTrash}
      />
    </Sheet>
  );
}
