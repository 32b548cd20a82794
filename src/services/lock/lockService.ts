import { decryptContent, type KeySet } from './keyring';
import { encryptLockedNotes, unlockAllNotes } from './lockedNotes';
import { PinAttempts } from './pinAttempts';
import { buildPinRecord, decryptKeySet, derivePinSecrets } from './pinRecord';
import { writeSettings } from '../../db/settings';
import { i18n } from '../../i18n';
import { AppError } from '../../model/errors';
import type { EncryptedContent } from '../../model/note';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';

/** Sets, checks, changes and removes the PIN and its biometric copy. */
export class LockService {
  readonly attempts: PinAttempts;
  private readonly encryptionTask: BackgroundTask;

  constructor(private readonly context: ServiceContext) {
    const { cipher, database, keyring } = context;
    this.attempts = new PinAttempts(context);

    this.encryptionTask = new BackgroundTask(context, async () => {
      if (!keyring.isUnlocked) return;
      const keySet = keyring.requireKeys();
      await database.write((transaction) =>
        encryptLockedNotes(transaction, cipher, keySet, 'pending'),
      );
    });
    database.subscribe((change) => change.hasLockedNote && this.encryptionTask.scheduleRun());
  }

  async unlockWithPin(pin: string): Promise<void> {
    const { cipher, settings } = this.context;
    const record = settings.getState().pin;
    if (!record) throw new Error('Cannot unlock: settings.pin is null.');

    const keySet = await this.attempts.runAttempt(async () => {
      const { key, hash } = await derivePinSecrets(cipher, pin, record.salt);
      return hash === record.hash ? decryptKeySet(cipher, record, key) : null;
    });
    await this.activateKeys(keySet);
  }

  async unlockWithBiometrics(): Promise<void> {
    const { cipher, device, settings } = this.context;
    const key = await this.runBiometricPrompt((prompt) => device.biometrics.readKey(prompt));
    const record = settings.getState().pin;
    const keySet = key && record && (await decryptKeySet(cipher, record, key));
    if (keySet) return this.activateKeys(keySet);

    await this.setBiometricsEnabled(false);
    throw new AppError('biometricsChanged');
  }

  /** Sets the first PIN, or changes it. A change needs the app to be unlocked. */
  async setPin(pin: string): Promise<void> {
    const { cipher, database, keyring, settings } = this.context;
    const { pin: oldRecord, biometricsEnabled } = settings.getState();
    const oldKeys = oldRecord && keyring.requireKeys();

    const salt = cipher.generateSalt();
    const { key, hash } = await derivePinSecrets(cipher, pin, salt);
    // The old key is kept for notes that come back from a backup or from another phone.
    const keySet = {
      salt,
      key,
      otherKeys: oldKeys ? { ...oldKeys.otherKeys, [oldKeys.salt]: oldKeys.key } : {},
    };

    await this.setBiometricsEnabled(false);
    await database.write(async (transaction) => {
      await encryptLockedNotes(transaction, cipher, keySet, 'all');
      await writeSettings(transaction, { pin: await buildPinRecord(cipher, keySet, hash) });
    });
    keyring.setKeys(keySet);
    // The PIN has changed by now, so a cancelled prompt must not look like a failed change.
    if (biometricsEnabled) await this.setBiometricsEnabled(true).catch(this.context.reportError);
  }

  async removePin(): Promise<void> {
    const { cipher, database, keyring } = this.context;
    const keySet = keyring.requireKeys();

    await this.setBiometricsEnabled(false);
    await database.write(async (transaction) => {
      await unlockAllNotes(transaction, cipher, keySet);
      await writeSettings(transaction, { pin: null, lockEnabled: false });
    });
    keyring.dropKeys();
  }

  /** Takes the PIN that a note from elsewhere was locked with. A phone with no PIN adopts it. */
  async addOtherPin(pin: string, content: EncryptedContent): Promise<void> {
    const { cipher, keyring, settings } = this.context;
    const ownRecord = settings.getState().pin;
    const ownKeys = ownRecord && keyring.requireKeys();
    const { salt } = content;

    const { key, hash } = await this.attempts.runAttempt(async () => {
      const secrets = await derivePinSecrets(cipher, pin, salt);
      return (
        (await decryptContent(cipher, { salt, key: secrets.key, otherKeys: {} }, content)) &&
        secrets
      );
    });

    const keySet = ownKeys
      ? { ...ownKeys, otherKeys: { ...ownKeys.otherKeys, [salt]: key } }
      : { salt, key, otherKeys: {} };
    await this.context.changeSettings({
      pin: await buildPinRecord(cipher, keySet, ownRecord?.hash ?? hash),
    });
    await this.activateKeys(keySet);
  }

  async setBiometricsEnabled(isEnabled: boolean): Promise<void> {
    const { changeSettings, device, keyring } = this.context;
    await changeSettings({ biometricsEnabled: false });
    await device.biometrics.removeKey();
    if (!isEnabled) return;

    const { key } = keyring.requireKeys();
    await this.runBiometricPrompt((prompt) => device.biometrics.storeKey(key, prompt));
    await changeSettings({ biometricsEnabled: true });
  }

  private async activateKeys(keySet: KeySet): Promise<void> {
    this.context.keyring.setKeys(keySet);
    await this.encryptionTask.runNow();
  }

  private async runBiometricPrompt<Result>(
    showPrompt: (prompt: string) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await showPrompt(i18n.t('lock.prompt'));
    } catch (error) {
      throw new AppError('biometricsFailed', {}, error);
    }
  }
}
