import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../fixtures';
import { TOURS } from '../tours';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function listSeriousFaults(builder) {
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds no serious fault in the ${tourName} tour, in either theme`, async ({
    phone,
    page,
  }) => {
    test.slow();
    await runTour(phone, async (name) => {
      await phone.app.waitUntilSettled();
      expect.soft(await listSeriousFaults(new AxeBuilder({ page })), name).toEqual([]);

      // The themes differ only in color.
      await page.emulateMedia({ colorScheme: 'dark' });
      await phone.app.waitUntilSettled();
      expect
        .soft(
          await listSeriousFaults(new AxeBuilder({ page }).withRules('color-contrast')),
          `${name}, dark`,
        )
        .toEqual([]);
      await page.emulateMedia({ colorScheme: 'light' });
    });
  });
}

test('a sheet holds the keyboard focus', async ({ app, page }) => {
  await app.pressButtons('Sort');
  for (let count = 0; count < 10; count++) {
    await page.keyboard.press('Tab');
    await expect(page.locator(':focus:not([role=dialog] *)')).toHaveCount(0);
  }
});

test('Back closes only the topmost sheet', async ({ app, editor }) => {
  await editor.startNote();
  await app.pressButtons('Colour', 'Name your colours');
  await app.pressSystemBack();
  await expect(app.getControl('dialog', 'Colour')).toBeVisible();
});
