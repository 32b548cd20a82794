import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

export const PIN = '246810';
export const BACKUP_PASSWORD = 'correct horse';

/** The lock and the local backup. */
export class SecurityPage {
  constructor(readonly app: AppPage) {}

  async chooseNewPin(pin = PIN) {
    await this.app.fillField('Repeat PIN', pin);
    await this.app.fillField('PIN', pin);
    await this.app.pressButtons('Set PIN');
    await this.app.expectNoText('Choose a PIN');
  }

  /** Starts on Home and ends in Settings. */
  async enableAppLock() {
    await this.app.pressButtons('Menu', 'Settings');
    await this.app.getControl('switch', 'App lock').click();
    await this.chooseNewPin();
    await expect(this.app.getControl('switch', 'App lock')).toBeChecked();
  }

  async enterPin(pin = PIN, buttonName = 'Unlock') {
    await this.app.fillField('PIN', pin);
    await this.app.pressButtons(buttonName);
  }

  async fillNewPassword(password = BACKUP_PASSWORD) {
    await this.app.fillField('Repeat password', password);
    await this.app.fillField('Backup password', password);
  }

  /** Starts in Settings, and returns the path of the file. */
  async saveBackup(pressSave = () => this.app.pressButtons('Save backup')) {
    await this.app.pressButtons(/^Back up now/);
    await this.fillNewPassword();
    return (await this.app.catchDownload(pressSave)).path();
  }
}
