import { expect, test } from '../fixtures';
import { DESKTOP_OPTIONS } from '../fixtures/browser';

test.use(DESKTOP_OPTIONS);

test.beforeEach(({ editor }) => editor.startNote({ title: 'Diary', body: 'zebra42' }));

test('acceptance 7: the widget of a locked note shows "Locked"', async ({ app, security }) => {
  await app.pressButtons('Lock');
  await security.chooseNewPin();
  await app.pressButtons('More', 'Add to widget');
  await expect(app.getControl('article', 'Widget')).toHaveText('Locked');
});

test('a widget follows edits, and a tap opens its note', async ({ app, editor }) => {
  await app.pressButtons('More', 'Add to widget');
  await editor.body.fill('edited');
  await app.pressButtons('Back');
  await app.getControl('article', 'Widget').getByText('edited').click();
  await expect(editor.title).toHaveValue('Diary');
});

test('the widget’s setup screen is behind the app lock', async ({ app, security }) => {
  await app.pressButtons('Back', 'Place a widget');
  await security.enableAppLock();
  await app.leaveAndReturn();
  await app.pressButtons('Configure widget');
  await app.expectNoText('Diary');

  await security.enterPin();
  await app.pressButtons('Diary');
  await expect(app.getControl('article', 'Widget')).toContainText('zebra42');
});

test('Float asks for the permission first, and then shows the note', async ({ app }) => {
  await app.pressButtons('More', 'Float');
  await app.expectToast('Allow Tickfold to display over other apps');
  await app.pressButtons('More', 'Float');
  await expect(app.getControl('article', 'Floating note')).toContainText('zebra42');
});

test('iOS offers neither Float nor the widget', async ({ app, editor }) => {
  await app.launchApp('?platform=ios');
  await editor.startNote({ title: 'Plan' });
  await app.pressButtons('More');
  await app.expectText('Print');
  await app.expectNoText(/Float|Add to widget/);
});
