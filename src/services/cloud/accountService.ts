import type { CloudConnection } from './cloudConnection';
import type { SyncSetup } from './syncSetup';

export class AccountService {
  constructor(
    private readonly connection: CloudConnection,
    private readonly syncSetup: SyncSetup,
  ) {}

  async signUp(email: string, password: string): Promise<void> {
    await (await this.connection.requireOnline()).accounts.signUp(email, password);
  }

  async signIn(email: string, password: string): Promise<void> {
    await (await this.connection.requireOnline()).accounts.signIn(email, password);
  }

  async sendPasswordReset(email: string): Promise<void> {
    await (await this.connection.requireOnline()).accounts.sendPasswordReset(email);
  }

  /** Keeps the notes on this phone, and drops the data key. */
  async signOut(): Promise<void> {
    await this.syncSetup.disconnectSync();
    await (await this.connection.getCloud()).accounts.signOut();
  }

  /** Checks the password first, so that a refused deletion does not erase the cloud copy. */
  async deleteAccount(password: string): Promise<void> {
    const { accounts } = await this.connection.requireOnline();
    await accounts.confirmPassword(password);
    await this.syncSetup.eraseCloudCopy();
    await accounts.deleteAccount();
  }
}
