import { TRANSLATIONS } from '../../../src/i18n/translations';
import { expect, test } from '../fixtures';

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('the app is in German', ({ app }) => app.expectText(TRANSLATIONS.de.home.emptyTitle));
});

test('Arabic mirrors the layout, and each note keeps its own direction', async ({
  app,
  home,
  editor,
}) => {
  await editor.writeNote({ body: 'Older' });
  await editor.writeNote({ body: 'أحدث' });
  await home.openFromDrawer('Settings');
  await app.pressButtons(/^Language/);
  await app.chooseOption('العربية');
  await app.pressButtons(TRANSLATIONS.ar.common.back);

  const isInRightHalf = async (locator) => (await locator.boundingBox()).x > 195;
  expect(await isInRightHalf(app.getControl('button', TRANSLATIONS.ar.common.menu))).toBe(true);
  expect(await isInRightHalf(home.getTile('أحدث'))).toBe(true);
  await expect(app.getText('أحدث')).toHaveCSS('text-align', 'right');
  await expect(app.getText('Older')).toHaveCSS('text-align', 'left');
});
