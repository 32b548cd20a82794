import { expect, test } from '../fixtures';
import { DESKTOP_OPTIONS } from '../fixtures/browser';

test.beforeEach(async ({ app, editor, page }) => {
  await page.clock.install({ time: '2027-03-10T12:00:00+01:00' });
  await app.launchApp();
  await editor.startNote({ title: 'Call Sam' });
});

test.describe('beside the device panel', () => {
  test.use(DESKTOP_OPTIONS);

  test('acceptance 8: a reminder 2 minutes ahead fires, and tapping it opens the note', async ({
    app,
    home,
    editor,
    page,
  }) => {
    await editor.setReminder('12:02');
    await app.pressButtons('Back');
    await expect(home.getTile('Call Sam')).toContainText('Today, 12:02');
    await app.expectText('1 scheduled');

    await page.clock.fastForward('02:00');
    await expect(app.getControl('region', 'Notification tray')).toContainText('Call Sam');
    await app.pressButtons('Tap');
    await expect(editor.title).toHaveValue('Call Sam');
  });
});

test('a tap opens the note from a cold start', async ({ app, editor }) => {
  await editor.setReminder('12:30');
  await expect
    .poll(async () => (await app.getSimulatorState('notifications')).scheduled)
    .toHaveLength(1);
  await app.page.evaluate(() => {
    const [{ noteId }] = simulator.notifications.store.getState().scheduled;
    localStorage.setItem('simulator.notifications', JSON.stringify({ tappedNoteId: noteId }));
  });

  await app.launchApp();
  await expect(editor.title).toHaveValue('Call Sam');
});

test('a past time is refused', async ({ app, editor }) => {
  await editor.setReminder('11:00');
  await app.expectText('Pick a future time');
});

test('with notifications refused, the sheet explains, and the reminder shows as missed', async ({
  app,
  page,
}) => {
  await app.setSimulatorState('permissions', { notifications: 'denied' });
  await app.pressButtons('Reminder');
  await expect(app.getControl('button', 'Open Settings')).toBeVisible();
  await app.pressButtons('Set reminder', 'Back');

  await page.clock.fastForward('02:00:00');
  await app.leaveAndReturn();
  await expect(app.getControl('button', 'Missed reminder Call Sam')).toBeVisible();
});
