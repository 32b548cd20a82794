import { expect, test } from '../fixtures';

test.beforeEach(async ({ editor }) => {
  await editor.writeNote({ title: 'Report', body: 'Große Straße', label: 'Work', color: 'Blue' });
  await editor.writeNote({ title: 'Invoice', label: 'Work' });
  await editor.writeNote({ title: 'Holiday', color: 'Blue' });
});

test.describe('search', () => {
  test('acceptance 5: the label Work plus blue finds only that note', async ({ app, home }) => {
    await app.pressButtons('Search');
    await app.toggleCheckboxes('Labels', 'Work');
    await app.pressButtons('Done');
    await app.toggleCheckboxes('Colour');
    await app.chooseOption('Blue');

    await app.expectText('1 result');
    await home.expectTiles(['Report']);
  });

  test('highlights the match, and marks an archived note', async ({ app, home, page }) => {
    await home.openTile('Report');
    await app.pressButtons('More', 'Archive', 'Search');
    await app.fillField('Search', 'strasse');
    await expect(page.getByTestId('search-match')).toHaveText('Straße');
    await expect(home.getTile('Report')).toContainText('Archived');
  });

  test('a date range before today finds nothing, and offers to clear itself', async ({
    app,
    home,
    page,
  }) => {
    await app.pressButtons('Search');
    await app.fillField('Search', 'holiday');
    await app.toggleCheckboxes('Date range');
    await app.pressButtons('Previous month');
    await page.getByRole('radio').first().click();
    await app.pressButtons('Done', 'Clear filter');
    await home.expectTiles(['Holiday']);
  });
});

test('a note made under a filter takes its label and color', async ({ app, home, editor }) => {
  await app.toggleCheckboxes('Work', 'Blue');
  await editor.writeNote({ title: 'Agenda' });
  await home.expectTiles(['Agenda', 'Report']);
});

test('a filter does not outlive its label', async ({ app, home }) => {
  await home.openFromDrawer('Work, 2 notes');
  await home.expectTiles(['Invoice', 'Report']);
  await home.openFromDrawer('Edit labels');
  await app.pressButtons('Delete Work', 'Back');
  await home.expectTiles(['Holiday', 'Invoice', 'Report']);
});

test('a duplicate label name gets a message beside the field', async ({ app, home }) => {
  await home.openFromDrawer('Edit labels');
  await app.pressButtons('New label');
  await app.saveName('work');
  await app.expectText('“Work” is already in use.');
});

test('renaming onto an existing name offers to merge', async ({ app, home }) => {
  await home.openFromDrawer('Edit labels');
  await app.pressButtons('New label');
  await app.saveName('Office');
  await app.pressButtons('Rename Work');
  await app.saveName('office');
  await app.pressButtons('Merge');
  await expect(app.getControl('button', 'Rename Office')).toContainText('2 notes');
});

test('a color’s meaning heads its group when sorting by color', async ({ app, home }) => {
  await home.openTile('Holiday');
  await app.pressButtons('Colour', 'Name your colours', 'Blue');
  await app.saveName('Urgent');
  await app.pressButtons('Close', 'Close', 'Back', 'Sort');
  await app.chooseOption('Colour');
  await expect(app.getControl('heading', 'Urgent')).toBeVisible();
  await home.expectTiles(['Holiday', 'Report', 'Invoice']);
});

test.describe('multi-select', () => {
  test.beforeEach(({ home }) => home.selectTile('Holiday'));

  test('labels all selected notes, with one Undo', async ({ app, home }) => {
    await app.pressButtons('Select all');
    await app.expectText('3 selected');
    await app.pressButtons('Labels');
    await expect(app.getControl('checkbox', 'Work')).toHaveAttribute('aria-checked', 'mixed');
    await app.toggleCheckboxes('Work');
    await app.pressButtons('Done');
    await expect(home.getTile('Work')).toHaveCount(3);

    await app.undoFromToast();
    await expect(home.getTile('Work')).toHaveCount(2);
  });

  test('deletes on Home, and restores in Trash', async ({ app, home }) => {
    await home.openTile('Report');
    await app.pressButtons('Delete');
    await home.expectTiles(['Invoice']);

    await home.openFromDrawer('Trash');
    await home.selectTile('Report');
    await app.pressButtons('Restore');
    await home.expectTiles(['Holiday']);
  });

  test('ends on Back', async ({ app }) => {
    await app.pressSystemBack();
    await app.expectNoText('1 selected');
  });
});
