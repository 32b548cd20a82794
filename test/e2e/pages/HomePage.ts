import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

/** Home, and the other screens that show cards. */
export class HomePage {
  constructor(readonly app: AppPage) {}

  get tiles() {
    const { page } = this.app;
    return page.getByTestId('note-tile').and(page.getByRole('button'));
  }

  getTile(text) {
    return this.tiles.filter({ hasText: text });
  }

  async openTile(text) {
    await this.getTile(text).click();
  }

  async selectTile(text) {
    await this.app.pressAndHold(this.getTile(text), this.app.getText('1 selected'));
  }

  async openFromDrawer(name) {
    await this.app.pressButtons('Menu', name);
  }

  /** Compares the first line of each card, in reading order. Recycling scrambles the DOM order. */
  async expectTiles(expectedLines) {
    const readFirstLines = () =>
      this.tiles.evaluateAll((tiles) =>
        tiles
          .map((tile) => ({
            box: tile.getBoundingClientRect(),
            line: tile.innerText.split('\n')[0],
          }))
          .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
          .map(({ line }) => line),
      );
    await expect.poll(readFirstLines).toEqual(expectedLines);
  }
}
