import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, requireChromium } from './prerequisites';

const ICONS = [
  { name: 'icon', size: 1024, style: 'background: #2563eb' },
  { name: 'icon-foreground', size: 1024, style: 'scale: 0.7' },
  { name: 'mark', size: 384, style: 'background: #2563eb; border-radius: 24%' },
  { name: 'notification', size: 96, style: 'scale: 1.45' },
];

/** Renders the PNG files in assets/ from mark.svg. */
async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({
    executablePath: requireChromium(),
    args: CHROMIUM_ARGUMENTS,
  });

  for (const { name, size, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0; overflow: hidden } svg { display: block; ${style} }</style>${svg}`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
