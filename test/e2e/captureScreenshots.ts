import { chromium } from '@playwright/test';

import { BROWSER_OPTIONS, PHONE_OPTIONS } from './fixtures/browser';
import startServer from './fixtures/globalSetup';
import { createPageObjects } from './pages';
import { TOURS } from './tours';

/** The tours press English buttons, so the last variant restores the defaults. */
const VARIANTS = {
  dark: { colorScheme: 'dark' },
  arabic: { languageTag: 'ar' },
  german: { languageTag: 'de-DE', viewport: { width: 320, height: 640 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  light: {},
};

async function applyVariant(
  { app, page },
  { colorScheme = 'light', languageTag = null, viewport = PHONE_OPTIONS.viewport },
) {
  await page.emulateMedia({ colorScheme });
  await app.waitUntilSettled();
  await page.setViewportSize(viewport);
  await app.setSimulatorState('system', { languageTag, activity: 'inactive' });
  await app.setSimulatorState('system', { activity: 'active' });
  await app.waitUntilSettled();
}

async function captureTours(tourNames) {
  const stopServer = await startServer();
  const browser = await chromium.launch(BROWSER_OPTIONS);

  for (const tourName of tourNames) {
    const phone = createPageObjects(
      await browser.newPage({ ...PHONE_OPTIONS, reducedMotion: 'reduce' }),
    );
    await phone.app.launchApp();
    await TOURS[tourName](phone, async (name) => {
      for (const [variantName, variant] of Object.entries(VARIANTS)) {
        await applyVariant(phone, variant);
        await phone.page.screenshot({
          path: `.cache/screenshots/${variantName}/${tourName} ${name}.png`,
        });
      }
    });
    await phone.page.close();
  }
  await browser.close();
  stopServer?.();
}

const requestedTours = process.argv.slice(2);
void captureTours(requestedTours.length > 0 ? requestedTours : Object.keys(TOURS));
