import { i18n } from '../../i18n';
import { buildNoteLink, HOME_LINK } from '../../model/links';
import { formatContent } from '../../model/listText';
import { getPublicContent, type Note } from '../../model/note';
import { abbreviateText, getDisplayTitle, type NoteSummary } from '../../model/summary';
import type { WidgetContent } from '../../model/widget';

const MAX_TEXT_LENGTH = 1_500;

export function buildMessageWidget(text: string, link = HOME_LINK): WidgetContent {
  return { heading: '', link, colorId: 0, rows: [{ text, link, maxLines: 4 }] };
}

/** A locked note shows only "Locked", even while the app is unlocked. */
export function buildNoteWidget(note: Note | undefined): WidgetContent {
  if (!note || note.deletedAt !== null) return buildMessageWidget(i18n.t('widget.deleted'));

  const link = buildNoteLink(note.id);
  const content = getPublicContent(note);
  if (!content) return buildMessageWidget(i18n.t('note.locked'), link);

  const text = abbreviateText(formatContent(content), MAX_TEXT_LENGTH);
  return {
    heading: note.title.trim(),
    link,
    colorId: note.colorId,
    rows: [{ text, link, maxLines: 40 }],
  };
}

export function buildPinnedWidget(pinnedNotes: readonly NoteSummary[]): WidgetContent {
  if (pinnedNotes.length === 0) return buildMessageWidget(i18n.t('widget.noPinned'));

  const rows = pinnedNotes.map((note) => ({
    text:
      note.preview.type === 'locked'
        ? i18n.t('note.locked')
        : getDisplayTitle(note) || i18n.t('note.empty'),
    link: buildNoteLink(note.id),
    maxLines: 1,
  }));
  return { heading: i18n.t('widget.pinned'), link: HOME_LINK, colorId: 0, rows };
}
