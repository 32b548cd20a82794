import { randomUUID } from 'node:crypto';

import type { AppPage } from './AppPage';
import { BACKUP_PASSWORD, SecurityPage } from './SecurityPage';

/** The account and sync rows, in Settings or in the assistant sheet. */
export class AccountPage {
  constructor(readonly app: AppPage) {}

  async submitCredentials(buttonName, email, password = 'account password') {
    await this.app.pressButtons(buttonName);
    await this.app.fillField('Email', email);
    await this.app.fillField('Password', password);
    await this.app.pressButtons(buttonName);
  }

  async createAccount() {
    const email = `${randomUUID().slice(0, 13)}@example.com`;
    await this.submitCredentials('Create account', email);
    return email;
  }

  /** Without an email it creates an account and a cloud copy. Returns the email. */
  async connectSync(
    existingEmail = undefined,
    pressConnect = () => this.app.pressButtons('Connect'),
  ) {
    if (existingEmail) await this.submitCredentials('Sign in', existingEmail);
    const email = existingEmail ?? (await this.createAccount());

    await this.app.pressButtons('Connect sync');
    if (existingEmail) await this.app.fillField('Backup password', BACKUP_PASSWORD);
    else await new SecurityPage(this.app).fillNewPassword();
    await pressConnect();
    await this.app.expectText(/^Last sync: /);
    return email;
  }
}
