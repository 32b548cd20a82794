import { expect, test } from '../fixtures';

test('acceptance 9: an offline edit shows "Not synced", which clears on reconnecting', async ({
  app,
  home,
  editor,
  account,
  page,
  context,
}) => {
  await editor.writeNote({ title: 'Plan' });
  await home.openFromDrawer('Settings');
  await account.connectSync();
  const firstSyncText = await app.getText(/^Last sync: /).textContent();
  await app.pressButtons('Back');

  await context.setOffline(true);
  await home.openTile('Plan');
  await editor.body.fill('written on a plane');
  await app.pressButtons('Back');
  await app.expectText('Not synced');

  await page.clock.setSystemTime(Date.now() + 120_000);
  await context.setOffline(false);
  await app.expectNoText('Not synced');
  await home.openFromDrawer('Settings');
  await expect(app.getText(/^Last sync: /)).not.toHaveText(firstSyncText);
});

test('two phones on one account converge, a locked note included', async ({
  app,
  home,
  editor,
  account,
  security,
  secondPhone,
}) => {
  await editor.startNote({ title: 'Diary', body: 'zebra42' });
  await app.pressButtons('Lock');
  await security.chooseNewPin();
  await app.pressButtons('Back', 'Menu', 'Settings');
  const email = await account.connectSync();

  await secondPhone.editor.writeNote({ title: 'Shopping' });
  await secondPhone.home.openFromDrawer('Settings');
  await secondPhone.account.connectSync(email);
  await secondPhone.app.pressButtons('Back');
  await secondPhone.home.openTile('Diary');
  await secondPhone.security.enterPin();
  await expect(secondPhone.editor.body).toHaveValue('zebra42');

  await app.pressButtons(/^Sync now/, 'Back');
  await home.expectTiles(['Shopping', 'Diary']);
});

test('a password reset can be requested', async ({ app, home, account }) => {
  await home.openFromDrawer('Settings');
  const email = await account.createAccount();
  await app.pressButtons(/^Sign out/, 'Reset password');
  await app.fillField('Email', email);
  await app.pressButtons('Send link');
  await app.expectToast('Check your email');
});

test('a failed sign-in shows its reason', async ({ app, home, account }) => {
  await home.openFromDrawer('Settings');
  await account.submitCredentials('Sign in', 'nobody@example.com');
  await app.expectText('The email or password is wrong.');
});

test.describe('the assistant', () => {
  const BODY = 'This is one sentence of exactly fifty characters. '.repeat(10);

  test.beforeEach(async ({ app, editor, account }) => {
    await editor.startNote({ body: BODY });
    await app.pressButtons('AI assistant');
    await account.createAccount();
    await app.expectText(/leaves your phone/);
  });

  test('acceptance 12: Shorten suggests, Replace changes the body, and Undo restores it', async ({
    app,
    editor,
    page,
  }) => {
    await app.pressButtons('Shorten');
    const suggestion = await page.getByTestId('suggestion').textContent();
    expect(suggestion.length).toBeLessThan(BODY.length);

    await app.pressButtons('Replace');
    await expect(editor.body).toHaveValue(suggestion);
    await app.pressButtons('Undo');
    await expect(editor.body).toHaveValue(BODY);
  });

  test('"Make a checklist" yields a real checklist', async ({ app }) => {
    await app.pressButtons('Make a checklist', 'Replace');
    await app.expectText('0 of 10');
  });

  test('Insert below keeps the original above the suggestion', async ({ app, editor }) => {
    await app.fillField('Your own request', 'Make it rhyme');
    await app.pressButtons('Ask', 'Insert below');
    await expect(editor.body).toHaveValue(new RegExp(`^${BODY}\n\n.*Make it rhyme`, 's'));
  });

  test('says that it needs a connection', async ({ app, context }) => {
    await context.setOffline(true);
    await app.pressButtons('Improve');
    await app.expectText(/You’re offline/);
  });

  test('refuses more than 8,000 characters', async ({ app, editor }) => {
    await app.pressButtons('Close');
    await editor.body.fill('x '.repeat(4_001));
    await app.pressButtons('AI assistant', 'Improve');
    await app.expectText(/up to 8,000 characters/);
  });
});
