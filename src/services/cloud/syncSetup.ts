import type { CloudConnection } from './cloudConnection';
import { DATA_KEY_NAME, type SyncService } from './syncService';
import { PASSWORD_ROUNDS } from '../../crypto/cipher';
import { writeSettings } from '../../db/settings';
import { resetSyncState } from '../../db/syncState';
import { AppError } from '../../model/errors';
import type { CloudStore, KeyDocument } from '../../ports/cloud';
import type { ServiceContext } from '../context';

/** Connects this phone to a cloud copy, and manages the key that encrypts it. */
export class SyncSetup {
  constructor(
    private readonly context: ServiceContext,
    private readonly connection: CloudConnection,
    private readonly sync: SyncService,
  ) {}

  hasCloudCopy(): Promise<boolean> {
    return this.runWithStore(async (cloudStore) => (await cloudStore.readKey()) !== null);
  }

  /** Opens the account's cloud copy with the backup password, or starts one if it has none. */
  connectSync(password: string): Promise<void> {
    const { cipher, database, device, settings } = this.context;

    return this.runWithStore(async (cloudStore, uid) => {
      const keyDocument = await cloudStore.readKey();
      const keyId = keyDocument?.keyId ?? device.crypto.createId();
      const key = keyDocument ? await this.unwrapKey(keyDocument, password) : cipher.generateKey();
      if (!keyDocument) await cloudStore.writeKey(await this.wrapKey(keyId, key, password));

      await device.secrets.setSecret(DATA_KEY_NAME, key);
      await database.write(async (transaction) => {
        const { syncTarget } = settings.getState();
        if (syncTarget?.uid !== uid || syncTarget.keyId !== keyId) {
          await resetSyncState(transaction);
          await writeSettings(transaction, {
            syncTarget: { uid, keyId },
            syncCursor: 0,
            lastSyncAt: null,
          });
        }
        await writeSettings(transaction, { cloudConnected: true });
      });
      this.sync.store.setState({ error: null });
    });
  }

  /** Wraps the same data key under a new password. A connected phone does not need the old one. */
  setBackupPassword(password: string): Promise<void> {
    return this.runWithStore(async (cloudStore) => {
      const key = await this.context.device.secrets.getSecret(DATA_KEY_NAME);
      const keyId = (await cloudStore.readKey())?.keyId;
      if (!key || !keyId || keyId !== this.context.settings.getState().syncTarget?.keyId)
        throw new AppError('syncKeyChanged');
      await cloudStore.writeKey(await this.wrapKey(keyId, key, password));
    });
  }

  disconnectSync(): Promise<void> {
    return this.sync.task.runExclusively(() => this.dropDataKey());
  }

  eraseCloudCopy(): Promise<void> {
    return this.runWithStore(async (cloudStore) => {
      await this.dropDataKey();
      // If the erase is interrupted, connecting again uploads everything that it removed.
      await this.context.changeSettings({ syncTarget: null });
      await cloudStore.eraseAll();
    });
  }

  private async dropDataKey(): Promise<void> {
    await this.context.changeSettings({ cloudConnected: false });
    await this.context.device.secrets.removeSecret(DATA_KEY_NAME);
  }

  private runWithStore<Result>(
    action: (cloudStore: CloudStore, uid: string) => Promise<Result>,
  ): Promise<Result> {
    return this.sync.task.runExclusively(async () => {
      const { cloud, uid } = await this.connection.requireAccount();
      return action(cloud.openStore(uid), uid);
    });
  }

  private async wrapKey(keyId: string, key: string, password: string): Promise<KeyDocument> {
    const { cipher } = this.context;
    const salt = cipher.generateSalt();
    const wrappedKey = await cipher.encryptText(
      await cipher.deriveKey(password, salt, PASSWORD_ROUNDS),
      key,
      keyId,
    );
    return { keyId, salt, rounds: PASSWORD_ROUNDS, wrappedKey };
  }

  private async unwrapKey(
    { keyId, salt, rounds, wrappedKey }: KeyDocument,
    password: string,
  ): Promise<string> {
    const { cipher } = this.context;
    const key = await cipher.decryptText(
      await cipher.deriveKey(password, salt, rounds),
      wrappedKey,
      keyId,
    );
    if (key === null) throw new AppError('backupPasswordWrong');
    return key;
  }
}
