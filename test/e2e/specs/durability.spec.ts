import { test } from '../fixtures';
import { killBrowser, launchPersistentBrowser } from '../fixtures/browser';
import { AppPage } from '../pages/AppPage';
import { EditorPage } from '../pages/EditorPage';
import { HomePage } from '../pages/HomePage';

async function launchOnDisk() {
  const context = await launchPersistentBrowser(test.info().outputPath('profile'));
  const app = new AppPage(await context.newPage());
  await app.launchApp();
  return { context, app };
}

test('acceptance 2: a note typed a second before the app is killed is there on reopening', async () => {
  const firstRun = await launchOnDisk();
  await firstRun.app.pressButtons('New note');
  await new EditorPage(firstRun.app).body.pressSequentially('never lose a word');
  await firstRun.app.page.waitForTimeout(1_000);
  await killBrowser(firstRun.context);

  const secondRun = await launchOnDisk();
  await new HomePage(secondRun.app).expectTiles(['never lose a word']);
  await secondRun.context.close();
});

test('a full disk shows "Not saved", and the text is saved once there is room', async ({
  app,
  home,
  editor,
}) => {
  await editor.startNote();
  await app.setSimulatorState('disk', { isFull: true });
  await editor.body.fill('milk');
  await app.expectText('Not saved');

  await app.setSimulatorState('disk', { isFull: false });
  await editor.expectSaved();
  await app.launchApp();
  await home.expectTiles(['milk']);
});

test('a second tab says that the app is already open', async ({ app, context }) => {
  await app.expectText('No notes yet');
  const secondTab = new AppPage(await context.newPage());
  await secondTab.launchApp();
  await secondTab.expectText(/already open in another window/);
});

test.describe('without its key', () => {
  let originalSecrets;

  test.beforeEach(async ({ app, editor }) => {
    await editor.startNote({ body: 'milk' });
    await editor.expectSaved();
    originalSecrets = await app.getSimulatorState('secrets');
    await app.setSimulatorState('secrets', { 'database-key': null });
    await app.launchApp();
    await app.expectText('Can’t open your notes');
  });

  test('Try again opens the notes once the key is back', async ({ app, home }) => {
    await app.setSimulatorState('secrets', originalSecrets);
    await app.pressButtons('Try again');
    await home.expectTiles(['milk']);
  });

  test('Start over gives an empty notepad after a confirmation', async ({ app }) => {
    await app.pressButtons('Start over', 'Start over');
    await app.expectText('No notes yet');
  });
});
