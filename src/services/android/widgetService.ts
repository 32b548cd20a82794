import { millisecondsInMinute } from 'date-fns/constants';

import { buildNoteWidget, buildPinnedWidget } from './widgetContent';
import { readListPage } from '../../db/noteLists';
import { readNote } from '../../db/noteReads';
import { AppError } from '../../model/errors';
import type { WidgetBinding, WidgetContent } from '../../model/widget';
import type { WidgetPort } from '../../ports/android';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';

const REDRAW_DELAY_MS = 300;
const PENDING_NOTE_LIFETIME_MS = 2 * millisecondsInMinute;

export class WidgetService {
  private readonly redrawTask: BackgroundTask;

  constructor(
    private readonly context: ServiceContext,
    private readonly port: WidgetPort,
  ) {
    this.redrawTask = new BackgroundTask(context, () =>
      port.redrawWidgets((widgetId) => this.getContent(widgetId)),
    );
  }

  startWatching(): void {
    this.context.database.subscribe(({ noteIds, settings, hasLockedNote }) => {
      if (noteIds.size > 0 || settings.widgetBindings || settings.sort)
        this.redrawTask.scheduleRun(hasLockedNote ? 0 : REDRAW_DELAY_MS);
    });
    this.redrawWidgets();
  }

  redrawWidgets(): void {
    this.redrawTask.scheduleRun();
  }

  async getContent(widgetId: string): Promise<WidgetContent> {
    const { database, settings } = this.context;
    const { widgetBindings, sort } = settings.getState();
    const binding = widgetBindings[widgetId];
    if (binding?.mode === 'note')
      return buildNoteWidget(await database.read((reader) => readNote(reader, binding.noteId)));

    const firstPage = await database.read((reader) =>
      readListPage(reader, { status: 'active', sort }, 0, database.getTime()),
    );
    return buildPinnedWidget(firstPage.filter((note) => note.pinned));
  }

  /** The launcher does not say which widget it adds, so the note waits for the next one to appear. */
  async requestWidgetForNote(noteId: string): Promise<void> {
    const { changeSettings, database, runSystemUi } = this.context;
    await changeSettings({
      pendingWidgetNote: { noteId, expiresAt: database.getTime() + PENDING_NOTE_LIFETIME_MS },
    });
    if (!(await runSystemUi(() => this.port.requestWidget()))) throw new AppError('widgetNotAdded');
  }

  async registerAddedWidget(widgetId: string): Promise<void> {
    const { changeSettings, database, settings } = this.context;
    const { pendingWidgetNote } = settings.getState();
    if (!pendingWidgetNote) return;

    await changeSettings({ pendingWidgetNote: null });
    if (pendingWidgetNote.expiresAt > database.getTime())
      await this.bindWidget(widgetId, { mode: 'note', noteId: pendingWidgetNote.noteId });
  }

  /** An undefined binding forgets the widget. */
  bindWidget(widgetId: string, binding: WidgetBinding | undefined): Promise<void> {
    const { changeSettings, settings } = this.context;
    return changeSettings({
      widgetBindings: { ...settings.getState().widgetBindings, [widgetId]: binding },
    });
  }
}
