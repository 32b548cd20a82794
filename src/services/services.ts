import { createStore, type StoreApi } from 'zustand/vanilla';

import { BackupService } from './backup/backupService';
import { CalendarService } from './calendar/calendarService';
import type { ServiceContext } from './context';
import { EditorManager } from './editor/editorManager';
import { IntentRouter } from './intentRouter';
import { LabelService } from './labelService';
import { AutoLock } from './lock/autoLock';
import { Keyring } from './lock/keyring';
import { NoteService } from './noteService';
import { ReminderService } from './reminderService';
import { SearchService } from './searchService';
import { Cipher } from '../crypto/cipher';
import type { Database } from '../db/database';
import { readSettings, writeSettings } from '../db/settings';
import { LockService } from './lock/lockService';
import { SystemUiTracker } from './systemUi';
import type { Device } from '../ports/device';
import type { RegionalSettings } from '../ports/system';
import { AccountService } from './cloud/accountService';
import { CloudConnection } from './cloud/cloudConnection';
import { DATA_KEY_NAME, SyncService } from './cloud/syncService';
import { SyncSetup } from './cloud/syncSetup';

export interface Services extends ServiceContext {
  notes: NoteService;
  labels: LabelService;
  search: SearchService;
  editors: EditorManager;
  intents: IntentRouter;
  calendar: CalendarService;
  reminders: ReminderService;
  regional: StoreApi<RegionalSettings>;
  lock: LockService;
  autoLock: AutoLock;
  backup: BackupService;
  connection: CloudConnection;
  accounts: AccountService;
  sync: SyncService;
  syncSetup: SyncSetup;
  /** Starts the launch work that the first screen does not wait for. */
  startBackgroundWork(): void;
  stopServices(): Promise<void>;
}

export async function createServices(
  device: Device,
  database: Database,
  reportError: (error: unknown) => void,
): Promise<Services> {
  const storedSettings = await database.read(readSettings);
  const settings = createStore(() => storedSettings);
  database.subscribe((change) => {
    if (Object.keys(change.settings).length > 0) settings.setState(change.settings);
  });

  const cipher = new Cipher(device.crypto);
  const systemUi = new SystemUiTracker(database.getTime);
  const cleanups: (() => void | Promise<void>)[] = [];
  const context: ServiceContext = {
    device,
    database,
    settings,
    reportError,
    cipher,
    keyring: new Keyring(cipher),
    changeSettings: (patch) => database.write((transaction) => writeSettings(transaction, patch)),
    runSystemUi: systemUi.runSystemUi,
    onForeground: (listener) =>
      cleanups.push(
        device.system.onActivityChange((activity) => activity === 'active' && listener()),
      ),
    addCleanup: (cleanup) => cleanups.push(cleanup),
  };

  const notes = new NoteService(context);
  const editors = new EditorManager(context);
  const calendar = new CalendarService(context);
  const reminders = new ReminderService(context);
  const connection = new CloudConnection(context);
  const sync = new SyncService(context, connection, editors, notes);
  const syncSetup = new SyncSetup(context, connection, sync);
  const intents = new IntentRouter(context, notes);

  const regional = createStore(() => device.system.getRegionalSettings());
  context.onForeground(() => regional.setState(device.system.getRegionalSettings()));

  return {
    ...context,
    labels: new LabelService(context),
    search: new SearchService(context),
    notes,
    editors,
    intents,
    regional,
    calendar,
    reminders,
    lock: new LockService(context),
    autoLock: new AutoLock(context, systemUi, editors),
    backup: new BackupService(context),
    connection,
    accounts: new AccountService(connection, syncSetup),
    sync,
    syncSetup,

    startBackgroundWork() {
      if (!sync.isConnected) {
        notes.purgeExpiredTrash().catch(reportError);
        // The iOS keychain outlives an uninstall, so an earlier install's key may still be there.
        device.secrets.removeSecret(DATA_KEY_NAME).catch(reportError);
      }
      sync.startWatching();
      intents.publishShortcuts().catch(reportError);
      reminders.startWatching();
      calendar.startWatching();
    },

    async stopServices() {
      for (const cleanup of cleanups) await cleanup();
      await database.close();
    },
  };
}
