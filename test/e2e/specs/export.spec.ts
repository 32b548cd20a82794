import { readFileSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';

import { expect, test } from '../fixtures';

async function exportFile(app, ...buttonNames) {
  const download = await app.catchDownload(() =>
    app.pressButtons('More', 'Export', ...buttonNames),
  );
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

test('a text file keeps the ticks, under a safe name', async ({ app, editor }) => {
  await editor.startChecklist(['شاي 🍋', '[x] rice']);
  await editor.title.fill('a/b: c?');
  const { name, bytes } = await exportFile(app, 'Text (.txt)');
  expect([name, bytes.toString()]).toEqual(['a b c.txt', 'a/b: c?\n\n☐ شاي 🍋\n☑ rice']);
});

test('an image is a PNG', async ({ app, editor }) => {
  await editor.startChecklist(['tea', '[x] rice']);
  const { bytes } = await exportFile(app, 'Image (PNG)');
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
});

test('a note too long for an image is offered as a PDF of several pages', async ({
  app,
  editor,
}) => {
  await editor.startNote({ body: 'line\n'.repeat(200) });
  const { bytes } = await exportFile(app, 'Image (PNG)', 'Export as PDF');
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(5);
});

test('the printed page shows markup as text', async ({ app, editor, page }) => {
  const markup = '</title><script>alert(1)</script><img src=x>';
  await editor.startNote({ title: markup, body: markup });
  await app.pressButtons('More', 'Print');

  const printedPage = page.frameLocator('#print-frame');
  await expect(printedPage.locator('body')).toHaveText(markup + markup);
  await expect(printedPage.locator('script, img')).toHaveCount(0);
});
