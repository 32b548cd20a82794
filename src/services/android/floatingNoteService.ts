import { readNote } from '../../db/noteReads';
import { i18n } from '../../i18n';
import { buildNoteLink } from '../../model/links';
import { formatContent } from '../../model/listText';
import { abbreviateText } from '../../model/summary';
import type { AndroidSystemPort } from '../../ports/android';
import { getNoteColor, type Palette } from '../../theme/palette';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';
import type { AutoLock } from '../lock/autoLock';

const MAX_TEXT_LENGTH = 1_000;

/** Keeps one note in a window over other apps. */
export class FloatingNoteService {
  private readonly task: BackgroundTask;
  private shown: { noteId: string; locked: boolean; palette: Palette } | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly port: AndroidSystemPort,
    private readonly autoLock: AutoLock,
  ) {
    this.task = new BackgroundTask(context, async () => {
      if (await port.isWindowOpen()) await this.drawWindow();
      else this.shown = null;
    });

    const refreshWindow = (): void => void (this.shown && this.task.scheduleRun());
    context.database.subscribe(
      ({ noteIds }) => this.shown && noteIds.has(this.shown.noteId) && refreshWindow(),
    );
    context.keyring.store.subscribe(refreshWindow);
    autoLock.store.subscribe(refreshWindow);
    context.addCleanup(() => port.closeWindow());
  }

  /** Without the permission, opens the phone's permission screen and resolves to false. */
  async floatNote(note: { noteId: string; locked: boolean }, palette: Palette): Promise<boolean> {
    if (!(await this.port.canDrawOverlays())) {
      await this.context.runSystemUi(() => this.port.openOverlaySettings());
      return false;
    }

    await this.task.runExclusively(() => {
      this.shown = { noteId: note.noteId, locked: note.locked, palette };
      return this.drawWindow();
    });
    return true;
  }

  private async drawWindow(): Promise<void> {
    const { database, keyring, settings } = this.context;
    const { shown } = this;
    const note = shown && (await database.read((reader) => readNote(reader, shown.noteId)));
    // A note that was floated while locked stays until the app locks. Locking a floating note closes it.
    if (!note || note.deletedAt !== null || (note.locked && !(shown.locked && keyring.isUnlocked)))
      return this.port.closeWindow();

    shown.locked = note.locked;
    const { title, content } = await keyring.decryptDraft(note);
    const isTimeoutRunning = note.locked && this.autoLock.store.getState().isAway;
    await this.port.showWindow({
      title: title.trim() || i18n.t('common.appName'),
      text: abbreviateText(formatContent(content), MAX_TEXT_LENGTH),
      link: buildNoteLink(note.id),
      backgroundColor: getNoteColor(shown.palette, note.colorId),
      textColor: shown.palette.text,
      collapseLabel: i18n.t('floating.collapse'),
      closeLabel: i18n.t('common.close'),
      locked: note.locked,
      closeAfterMs: isTimeoutRunning ? settings.getState().lockTimeoutSec * 1_000 : null,
    });
  }
}
