import { expect, type Page } from '@playwright/test';

/** What every screen shares. Controls behind a sheet or in the closed drawer are out of reach. */
export class AppPage {
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(String(error)));
    page.on('console', (message) => {
      // The browser itself logs each refused request, such as a sign-in with a wrong password.
      const isBrowserLog = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isBrowserLog) this.consoleErrors.push(message.text());
    });
  }

  async launchApp(query = '') {
    await this.page.goto(`${process.env.PREVIEW_URL}/?emulators=test&${query.slice(1)}`);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Presses the named buttons in order. */
  async pressButtons(...names) {
    for (const name of names) await this.getControl('button', name).click();
  }

  /** Holds the pointer down on `target` until `result` appears. */
  async pressAndHold(target, result) {
    await target.hover();
    await this.page.mouse.down();
    await expect(result).toBeVisible();
    await this.page.mouse.up();
  }

  /** Waits until the app shows a control and the page has not changed for a moment. */
  async waitUntilSettled() {
    await this.page.getByRole('button').first().waitFor();
    let previousHtml;
    for (
      let html = await this.page.content();
      html !== previousHtml;
      html = await this.page.content()
    ) {
      previousHtml = html;
      await this.page.waitForTimeout(150);
    }
  }

  async leaveAndReturn() {
    await this.page.evaluate(() => simulator.system.leaveAndReturn());
  }

  async chooseFile(buttonName, file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButtons(buttonName),
    ]);
    await chooser.setFiles(file);
  }

  async catchDownload(action) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), action()]);
    return download;
  }

  async sendIntent(intent) {
    await this.page.evaluate((value) => simulator.links.sendIntent(value), intent);
  }

  async toggleCheckboxes(...names) {
    for (const name of names) await this.getControl('checkbox', name).click();
  }

  async chooseOption(name) {
    await this.getControl('radio', name).click();
  }

  async saveName(name) {
    await this.fillField('Name', name);
    await this.pressButtons('Save');
  }

  async fillField(name, text) {
    await this.getControl('textbox', name).fill(text);
  }

  async expectText(text) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async expectNoText(text) {
    await expect(this.getText(text)).toHaveCount(0);
  }

  async expectToast(text) {
    await expect(this.page.getByRole('status')).toContainText(text);
  }

  async undoFromToast() {
    await this.page.getByRole('status').getByRole('button', { name: 'Undo' }).click();
  }

  /** Android's Back. */
  async pressSystemBack() {
    await this.page.keyboard.press('Escape');
  }

  /** Changes the state of one part of the simulated phone. */
  async setSimulatorState(part, state) {
    await this.page.evaluate(
      ([name, patch]) => simulator[name].store.setState(patch),
      [part, state],
    );
  }

  getSimulatorState(part) {
    return this.page.evaluate((name) => simulator[name].store.getState(), part);
  }
}
