import { createStore } from 'zustand/vanilla';

import type { CloudConnection } from './cloudConnection';
import { PayloadCodec } from './payloadCodec';
import { SYNC_ORIGIN, SyncRun } from './syncRun';
import { readHolds, readUploadableIds } from '../../db/syncState';
import { AppError } from '../../model/errors';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';
import type { EditorManager } from '../editor/editorManager';
import type { NoteService } from '../noteService';

export const DATA_KEY_NAME = 'cloud-data-key';
const CHANGE_DELAY_MS = 10_000;

interface SyncStatus {
  isSyncing: boolean;
  transferredCount: number;
  /** Why the last sync failed, or null. */
  error: unknown;
  hasUnsentChanges: boolean;
  heldCount: number;
}

/** Decides when to sync, and reports how it went. */
export class SyncService {
  readonly store = createStore<SyncStatus>(() => ({
    isSyncing: false,
    transferredCount: 0,
    error: null,
    hasUnsentChanges: false,
    heldCount: 0,
  }));
  readonly task: BackgroundTask;
  private hasRetriedHolds = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly connection: CloudConnection,
    private readonly editors: EditorManager,
    private readonly notes: NoteService,
  ) {
    this.task = new BackgroundTask(context, () => this.syncAndReport());
  }

  get isConnected(): boolean {
    return this.context.settings.getState().cloudConnected;
  }

  startWatching(): void {
    this.context.database.subscribe(({ noteIds, origin }) => {
      if (noteIds.size === 0 || origin === SYNC_ORIGIN || !this.isConnected) return;
      this.store.setState({ hasUnsentChanges: true });
      this.task.scheduleRun(CHANGE_DELAY_MS);
    });
    this.connection.store.subscribe(({ isOnline, account }, previous) => {
      const hasSignedIn = account && previous.account === null;
      if (hasSignedIn || (isOnline && !previous.isOnline)) this.task.scheduleRun();
    });
    this.context.onForeground(() => this.task.scheduleRun());
    this.task.scheduleRun();
  }

  /** Does nothing unless sync is connected. A failure goes to the store, not to the caller. */
  syncNow(): Promise<void> {
    return this.task.runNow();
  }

  private async syncAndReport(): Promise<void> {
    if (!this.isConnected) return;

    const { database } = this.context;
    this.store.setState({ isSyncing: true, transferredCount: 0 });
    try {
      await this.exchangeChanges();
      this.store.setState({ isSyncing: false, error: null });
    } catch (error) {
      this.store.setState({ isSyncing: false, error });
    }

    const heldCount = (await database.read(readHolds)).length;
    this.store.setState({
      heldCount,
      hasUnsentChanges: (await database.read(readUploadableIds)).length > 0,
    });
  }

  private async exchangeChanges(): Promise<void> {
    const { changeSettings, cipher, database, device, settings } = this.context;
    const { cloud, uid } = await this.connection.requireAccount();
    const cloudStore = cloud.openStore(uid);

    const { syncTarget, syncCursor } = settings.getState();
    const key = await device.secrets.getSecret(DATA_KEY_NAME);
    if (!key || syncTarget?.uid !== uid || syncTarget.keyId !== (await cloudStore.readKey())?.keyId)
      throw new AppError('syncKeyChanged');

    const run = new SyncRun(this.context, {
      cloudStore,
      codec: new PayloadCodec(cipher, { ...syncTarget, key }),
      flushEditors: () => this.editors.flushSessions(),
      onNotesTransferred: (noteCount) =>
        this.store.setState(({ transferredCount }) => ({
          transferredCount: transferredCount + noteCount,
        })),
    });

    if (!this.hasRetriedHolds) await run.retryHeldDocuments();
    this.hasRetriedHolds = true;
    await changeSettings({ syncCursor: await run.pullChanges(syncCursor) });
    // Only after a pull, because another phone may have restored an expired note.
    await this.notes.purgeExpiredTrash();
    await run.pushChanges();
    await changeSettings({ lastSyncAt: database.getTime() });
  }
}
