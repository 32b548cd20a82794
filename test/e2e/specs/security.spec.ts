import { expect, test } from '../fixtures';
import { BACKUP_PASSWORD, PIN } from '../pages/SecurityPage';

test.beforeEach(({ editor }) => editor.writeNote({ title: 'Diary', body: 'zebra42' }));

test.describe('with the app lock on', () => {
  test.beforeEach(({ security }) => security.enableAppLock());

  test('acceptance 6: past the timeout the lock screen shows, and the PIN opens Home', async ({
    app,
    home,
    security,
    page,
  }) => {
    await app.chooseOption('1 min');
    await app.pressButtons('Back');
    await app.setSimulatorState('system', { activity: 'background' });
    await page.clock.setSystemTime(Date.now() + 61_000);
    await app.setSimulatorState('system', { activity: 'active' });

    await app.expectText('Tickfold is locked');
    await app.expectNoText('Diary');
    await security.enterPin();
    await home.expectTiles(['Diary']);
  });

  test('an open sheet is hidden by the lock, and is still there afterwards', async ({
    app,
    home,
    security,
  }) => {
    await app.pressButtons('Back');
    await home.openTile('Diary');
    await app.pressButtons('More');
    await app.leaveAndReturn();
    await app.expectNoText('Clone');

    await security.enterPin();
    await app.expectText('Clone');
  });

  test('a link waits for the unlock', async ({ app, editor, security, page }) => {
    await app.launchApp('?link=tickfold://new');
    await app.expectText('Tickfold is locked');
    await expect(page.locator('body')).not.toContainText('Diary');

    await security.enterPin();
    await expect(editor.body).toBeFocused();
  });

  test('five wrong PINs cause a wait that survives a restart', async ({ app, security }) => {
    await app.launchApp();
    for (let count = 0; count < 5; count++) await security.enterPin('000000');
    await app.expectText(/Too many wrong PINs/);
    await app.launchApp();
    await app.expectText(/Too many wrong PINs/);
  });

  test('a fingerprint unlocks at launch', async ({ app, home }) => {
    await app.getControl('switch', 'Unlock with fingerprint').click();
    await expect(app.getControl('switch', 'Unlock with fingerprint')).toBeChecked();
    await app.launchApp();
    await home.expectTiles(['Diary']);
  });

  test('the PIN can be changed', async ({ app, home, security }) => {
    await app.pressButtons('Change PIN');
    await security.enterPin(PIN, 'Continue');
    await security.chooseNewPin('135791');
    await app.launchApp();
    await security.enterPin('135791');
    await home.expectTiles(['Diary']);
  });

  test('Forgot PIN lets no one in, and offers a confirmed fresh start', async ({ app }) => {
    await app.launchApp();
    await app.pressButtons('Forgot PIN', 'Make a fresh start', 'Erase all notes');
    await app.expectText('No notes yet');
  });
});

test('a locked note shows only its title, and asks for the PIN after the timeout', async ({
  app,
  home,
  editor,
  security,
}) => {
  await home.openTile('Diary');
  await app.pressButtons('Lock');
  await security.chooseNewPin();
  await app.expectToast('Note locked');

  await app.leaveAndReturn();
  await app.expectText('This note is locked');
  await expect(app.page.locator('body')).not.toContainText('zebra42');
  await security.enterPin();
  await expect(editor.body).toHaveValue('zebra42');
});

test('locking a note clears its text from the Home screen behind the editor', async ({
  app,
  home,
  security,
  page,
}) => {
  await home.openTile('Diary');
  await app.pressButtons('Lock');
  await security.chooseNewPin();
  await expect(page.getByTestId('note-tile')).toHaveText('DiaryLocked');
});

test.describe('a backup', () => {
  let backupPath;

  async function restoreBackup(app, password) {
    await app.fillField('Backup password', password);
    await app.pressButtons('Restore');
  }

  test.beforeEach(async ({ home, security }) => {
    await home.openFromDrawer('Settings');
    backupPath = await security.saveBackup();
  });

  test('acceptance 10: after a reinstall, a wrong password fails and the right one restores', async ({
    secondPhone: { app, home },
  }) => {
    await home.openFromDrawer('Settings');
    await app.chooseFile('Restore from a file', backupPath);
    await restoreBackup(app, 'wrong password');
    await app.expectText("Can't decrypt backup");

    await restoreBackup(app, BACKUP_PASSWORD);
    await app.expectToast('Added: 1');
    await app.pressButtons('Back');
    await home.expectTiles(['Diary']);
  });

  test('asks about a note that has changed since', async ({ app, home, editor }) => {
    await app.pressButtons('Back');
    await home.openTile('Diary');
    await editor.body.fill('changed');
    await app.pressButtons('Back', 'Menu', 'Settings');

    await app.chooseFile('Restore from a file', backupPath);
    await restoreBackup(app, BACKUP_PASSWORD);
    await app.pressButtons('Keep both', 'Back');
    await home.expectTiles(['Diary', 'Diary (from backup)']);
  });
});
