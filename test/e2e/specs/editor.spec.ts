import { expect, test } from '../fixtures';

test('Undo and Redo step over an overwrite', async ({ app, editor }) => {
  await editor.startNote({ body: 'a long letter' });
  await editor.body.press('ControlOrMeta+A');
  await editor.body.press('x');
  await editor.expectSaved();

  await app.pressButtons('Undo');
  await expect(editor.body).toHaveValue('a long letter');
  await app.pressButtons('Redo');
  await expect(editor.body).toHaveValue('x');
});

test('an earlier version can be restored, and the restore undone', async ({
  app,
  home,
  editor,
}) => {
  await editor.writeNote({ body: 'a long letter' });
  await home.openTile('a long letter');
  await editor.body.fill('oops');
  await app.pressButtons('Back');

  await home.openTile('oops');
  await app.pressButtons('More', 'Earlier versions', 'Restore');
  await expect(editor.body).toHaveValue('a long letter');
  await app.pressButtons('Undo');
  await expect(editor.body).toHaveValue('oops');
});

test('a text note shows its edited time and word count', async ({ app, editor }) => {
  await editor.startNote({ body: 'three short words' });
  await app.expectText(/Edited: Today, \d\d:\d\d · 3 words/);
});

test('a web address appears as a chip that opens it', async ({ app, editor }) => {
  await editor.startNote({ body: 'Recipe at https://example.com/soup.' });
  await app.getControl('link', 'example.com/soup').click();
  expect((await app.getSimulatorState('links')).openedAddress).toBe('https://example.com/soup');
});

test('an item can be moved without dragging', async ({ app, editor }) => {
  await editor.startChecklist(['tea', 'rice']);
  await app.getControl('button', 'Reorder rice').press('Enter');
  await app.pressButtons('Move up');
  await editor.expectItems(['rice', 'tea']);
});

test.describe('quick capture', () => {
  test('a long press on the floating button starts a note', async ({ app, editor }) => {
    await app.pressAndHold(app.getControl('button', 'Create'), editor.body);
    await expect(editor.body).toBeFocused();
  });

  test('a launcher shortcut starts a checklist from a cold start', async ({ app, editor }) => {
    await expect.poll(async () => (await app.getSimulatorState('links')).shortcuts).toHaveLength(2);
    const { shortcuts } = await app.getSimulatorState('links');
    await app.launchApp(`?link=${shortcuts.find(({ title }) => title === 'New checklist').url}`);
    await expect(editor.items).toBeFocused();
  });

  test('text shared from another app becomes a note', async ({ app, editor }) => {
    await app.sendIntent({ type: 'sharedText', text: 'from a friend' });
    await expect(editor.body).toHaveValue('from a friend');
  });

  test('a link to an unknown note gets a plain message', async ({ app }) => {
    await app.sendIntent({ type: 'link', url: 'tickfold://note/unknown' });
    await app.expectText(/This note isn’t on this phone/);
  });
});
