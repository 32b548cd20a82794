import { FloatingNoteService } from './android/floatingNoteService';
import { WidgetService } from './android/widgetService';
import { BackupService } from './backup/backupService';
import { CalendarService } from './calendar/calendarService';
import { AccountService } from './cloud/accountService';
import { CloudConnection } from './cloud/cloudConnection';
import { DATA_KEY_NAME, SyncService } from './cloud/syncService';
import { SyncSetup } from './cloud/syncSetup';
import { createServiceContext, type ServiceContext } from './context';
import { EditorManager } from './editor/editorManager';
import { ExportService } from './exportService';
import { IntentRouter } from './intentRouter';
import { LabelService } from './labelService';
import { LocaleService } from './localeService';
import { AutoLock } from './lock/autoLock';
import { LockService } from './lock/lockService';
import { NoteService } from './noteService';
import { ReminderService } from './reminderService';
import { SearchService } from './searchService';
import type { Database } from '../db/database';
import type { Device } from '../ports/device';

interface FeatureServices {
  accounts: AccountService;
  autoLock: AutoLock;
  backup: BackupService;
  calendar: CalendarService;
  connection: CloudConnection;
  editors: EditorManager;
  exporter: ExportService;
  intents: IntentRouter;
  labels: LabelService;
  locale: LocaleService;
  lock: LockService;
  notes: NoteService;
  reminders: ReminderService;
  search: SearchService;
  sync: SyncService;
  syncSetup: SyncSetup;
  /** These two are null on iOS. */
  floating: FloatingNoteService | null;
  widgets: WidgetService | null;
}

export interface Services extends ServiceContext, FeatureServices {
  /** Starts the launch work that the first screen does not wait for. Later calls do nothing. */
  startBackgroundWork: () => void;
}

function createFeatureServices(context: ServiceContext): FeatureServices {
  const { android } = context.device;
  const notes = new NoteService(context);
  const editors = new EditorManager(context);
  const autoLock = new AutoLock(context);
  const connection = new CloudConnection(context);
  const sync = new SyncService(context, connection, editors, notes);
  const syncSetup = new SyncSetup(context, connection, sync);

  return {
    accounts: new AccountService(connection, syncSetup),
    autoLock,
    backup: new BackupService(context),
    calendar: new CalendarService(context),
    connection,
    editors,
    exporter: new ExportService(context),
    intents: new IntentRouter(context, notes),
    labels: new LabelService(context),
    locale: new LocaleService(context),
    lock: new LockService(context),
    notes,
    reminders: new ReminderService(context),
    search: new SearchService(context),
    sync,
    syncSetup,
    floating: android && new FloatingNoteService(context, android.system, autoLock),
    widgets: android && new WidgetService(context, android.widgets),
  };
}

function runLaunchTasks({ device, reportError }: ServiceContext, features: FeatureServices): void {
  const { calendar, exporter, intents, locale, notes, reminders, sync, widgets } = features;

  if (!sync.isConnected) {
    notes.purgeExpiredTrash().catch(reportError);
    // The iOS keychain outlives an uninstall, so an earlier install's key may still be there.
    device.secrets.removeSecret(DATA_KEY_NAME).catch(reportError);
  }
  exporter.removeExportedFiles().catch(reportError);
  intents.publishShortcuts().catch(reportError);
  for (const service of [reminders, widgets, calendar.watcher, sync]) service?.startWatching();

  // These hold translated text outside the app.
  locale.onLanguageChange(() => {
    intents.publishShortcuts().catch(reportError);
    reminders.rearmReminders().catch(reportError);
    widgets?.redrawWidgets();
  });
}

export async function createServices(
  device: Device,
  database: Database,
  reportError: (error: unknown) => void,
): Promise<Services> {
  const context = await createServiceContext(device, database, reportError);
  const features = createFeatureServices(context);
  let hasStarted = false;

  return {
    ...context,
    ...features,
    startBackgroundWork() {
      if (!hasStarted) runLaunchTasks(context, features);
      hasStarted = true;
    },
  };
}
