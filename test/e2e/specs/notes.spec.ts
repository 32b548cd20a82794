import { expect, test } from '../fixtures';
import { DESKTOP_OPTIONS } from '../fixtures/browser';

test('acceptance 1: a fresh install shows the empty state, and New note opens the editor', async ({
  app,
  editor,
}) => {
  await app.expectText('No notes yet');
  await app.pressButtons('New note');
  await expect(editor.body).toBeFocused();
});

test('acceptance 3: the pinned oldest note comes first in grid and list', async ({
  app,
  home,
  editor,
}) => {
  for (const title of ['Oldest', 'Middle', 'Newest']) await editor.writeNote({ title });
  await home.openTile('Oldest');
  await app.pressButtons('Pin', 'Back');
  await home.expectTiles(['Oldest', 'Newest', 'Middle']);

  await app.pressButtons('List view');
  await expect(app.getControl('button', 'Grid view')).toBeVisible();
  await home.expectTiles(['Oldest', 'Newest', 'Middle']);
});

test('an existing note opens without the keyboard', async ({ home, editor, page }) => {
  await editor.writeNote({ body: 'hello' });
  await home.openTile('hello');
  await expect(editor.body).toHaveValue('hello');
  await expect(page.locator('textarea:focus')).toHaveCount(0);
});

test('the sort order is remembered', async ({ app, home, editor }) => {
  for (const title of ['apple', 'Zebra']) await editor.writeNote({ title });
  await app.pressButtons('Sort');
  await app.getControl('radio', 'Title').click();
  await home.expectTiles(['apple', 'Zebra']);

  await app.launchApp();
  await home.expectTiles(['apple', 'Zebra']);
});

test('scrolling reaches later pages, with few cards mounted', async ({ app, home, page }) => {
  await app.launchApp('?sample=1000');
  await home.tiles.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    expect(await page.getByTestId('note-grid').evaluate((grid) => grid.scrollTop)).toBeGreaterThan(
      9_000,
    );
  }).toPass({ intervals: [50] });
  expect(await home.tiles.count()).toBeLessThan(60);
});

test('a title over the limit is refused with the limit named', async ({ app, editor }) => {
  await editor.startNote({ title: 'Kept' });
  await editor.title.fill('x'.repeat(201));
  await app.expectToast('A title holds up to 200 characters.');
  await expect(editor.title).toHaveValue('Kept');
});

test('Copy puts a checklist on the clipboard as ☐/☑ lines', async ({ app, editor, page }) => {
  await editor.startChecklist(['tea', '[x] rice']);
  await app.pressButtons('More', 'Copy');
  await app.expectToast('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('☐ tea\n☑ rice');
});

test('Share hands the title and text to the share sheet', async ({ app, editor }) => {
  await editor.startNote({ title: 'Plan', body: 'Walk' });
  await app.pressButtons('More', 'Share');
  expect((await app.getSimulatorState('system')).sharedText).toBe('Plan\n\nWalk');
});

test('Clone opens the copy', async ({ app, home, editor }) => {
  await editor.startNote({ title: 'Plan' });
  await app.pressButtons('More', 'Clone');
  await expect(editor.title).toHaveValue('Plan (copy)');
  await app.pressButtons('Back');
  await home.expectTiles(['Plan (copy)', 'Plan']);
});

for (const action of ['Archive', 'Delete']) {
  test(`${action} offers Undo`, async ({ app, home, editor }) => {
    await editor.startNote({ title: 'Plan' });
    await app.pressButtons('More', action);
    await app.expectText('No notes yet');
    await app.undoFromToast();
    await home.expectTiles(['Plan']);
  });
}

test('an archived note can be unarchived', async ({ app, home, editor }) => {
  await editor.startNote({ title: 'Plan' });
  await app.pressButtons('More', 'Archive');
  await home.openFromDrawer('Archive');
  await home.openTile('Plan');
  await app.pressButtons('More', 'Unarchive');
  await app.expectText('Nothing archived');
});

test('the dark theme is remembered', async ({ app, home }) => {
  await home.openFromDrawer('Settings');
  await app.getControl('radio', 'Dark').click();
  await expect(app.getControl('radio', 'Dark')).toBeChecked();

  await app.launchApp();
  await expect(app.getText('No notes yet')).toHaveCSS('color', 'rgb(249, 250, 251)');
});

for (const [name, options, expectedCount] of [
  ['the desktop’s phone frame', DESKTOP_OPTIONS, 2],
  ['a tablet', { viewport: { width: 820, height: 1180 } }, 3],
]) {
  test.describe(`in ${name}`, () => {
    test.use(options);

    test(`the grid has ${expectedCount} columns`, async ({ app, home }) => {
      await app.launchApp('?sample=20');
      const countColumns = () =>
        home.tiles.evaluateAll(
          (tiles) => new Set(tiles.map((tile) => tile.getBoundingClientRect().x)).size,
        );
      await expect.poll(countColumns).toBe(expectedCount);
    });
  });
}

test.describe('Trash', () => {
  test.beforeEach(async ({ app, home, editor }) => {
    await editor.startNote({ title: 'Plan' });
    await app.pressButtons('More', 'Delete');
    await home.openFromDrawer('Trash');
    await app.expectText('30 days left');
  });

  test('restores a note', async ({ app, home }) => {
    await home.openTile('Plan');
    await app.pressButtons('Restore');
    await home.openFromDrawer('Notes');
    await home.expectTiles(['Plan']);
  });

  test('deletes a note for good after a confirmation', async ({ app, home }) => {
    await home.openTile('Plan');
    await app.pressButtons('Delete for good', 'Delete for good');
    await app.expectText('Trash is empty');
  });

  test('empties after a confirmation', async ({ app }) => {
    await app.pressButtons('Empty trash', 'Empty trash');
    await app.expectText('Trash is empty');
  });
});
