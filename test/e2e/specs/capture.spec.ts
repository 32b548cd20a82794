import QRCode from 'qrcode';

import { expect, test } from '../fixtures';
import { DESKTOP_OPTIONS } from '../fixtures/browser';

async function scanImage(app, buffer) {
  await app.pressButtons('Create', 'Scan QR');
  await app.chooseFile('Choose from gallery', { name: 'code.png', mimeType: 'image/png', buffer });
}

test.describe('QR', () => {
  test('acceptance 11: a gallery image holding "milk" becomes a note', async ({ app, editor }) => {
    await scanImage(app, await QRCode.toBuffer('milk'));
    await expect(editor.body).toHaveValue('milk');
  });

  test('a web address offers Open, and shows where it leads', async ({ app, page }) => {
    await scanImage(app, await QRCode.toBuffer('https://example.com/menu'));
    await expect(page.getByRole('alertdialog')).toContainText('example.com/menu');
    await app.pressButtons('Open');
    expect((await app.getSimulatorState('links')).openedAddress).toBe('https://example.com/menu');
  });

  test('with the camera refused, the gallery is offered, and an image with no code says so', async ({
    app,
    page,
  }) => {
    await app.setSimulatorState('permissions', { camera: 'denied' });
    await scanImage(app, await page.screenshot());
    await app.expectText('The camera isn’t available');
    await app.expectText('No QR code was found in that image.');
  });

  test.describe('beside the device panel', () => {
    test.use(DESKTOP_OPTIONS);

    test('a code that the camera reports several times makes one note', async ({ app, home }) => {
      await app.pressButtons('Create', 'Scan QR');
      await app.fillField('Show QR code', 'javascript:alert(1)');
      await app.pressButtons('Show QR code');
      await app.expectText('Saved');
      await app.pressButtons('Back');
      await home.expectTiles(['javascript:alert(1)']);
    });
  });
});

test.describe('dictation', () => {
  async function speakText(app, text, isFinal = true) {
    await app.expectText('Listening…');
    await app.page.evaluate((result) => simulator.speech.sendResult(...result), [text, isFinal]);
  }

  test('from the floating button shows live words and saves them', async ({ app, home }) => {
    await app.pressButtons('Create', 'Dictate');
    await speakText(app, 'water the ferns', false);
    await app.expectText('water the ferns');
    await app.pressButtons('Done', 'Back');
    await home.expectTiles(['water the ferns']);
  });

  test('inserts at the caret, and can be undone', async ({ app, editor, page }) => {
    await editor.startNote({ body: 'buy now' });
    for (let count = 0; count < 3; count++) await page.keyboard.press('ArrowLeft');
    await app.pressButtons('Dictate');
    await speakText(app, 'milk');
    await app.pressButtons('Done');
    await expect(editor.body).toHaveValue('buy milk now');

    await app.pressButtons('Undo');
    await expect(editor.body).toHaveValue('buy now');
  });

  test('inserts into a checklist item', async ({ app, editor }) => {
    await editor.startChecklist(['tea', 'brown']);
    await app.pressButtons('Dictate');
    await speakText(app, 'rice');
    await app.pressButtons('Done');
    await editor.expectItems(['tea', 'brown rice']);
  });

  test('explains a refused microphone', async ({ app }) => {
    await app.setSimulatorState('permissions', { microphone: 'denied' });
    await app.pressButtons('Create', 'Dictate');
    await expect(app.getControl('button', 'Open Settings')).toBeVisible();
  });
});
