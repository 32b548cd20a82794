import { expect } from '@playwright/test';

import type { AppPage } from './AppPage';

export class EditorPage {
  constructor(readonly app: AppPage) {}

  get title() {
    return this.app.getControl('textbox', 'Title');
  }

  get body() {
    return this.app.getControl('textbox', 'Note');
  }

  get items() {
    return this.app.getControl('textbox', 'List item');
  }

  async startNote({ title = '', body = '' } = {}) {
    await this.app.pressButtons('Create', 'New note');
    await this.title.fill(title);
    await this.body.fill(body);
  }

  /** Writes a note and returns to Home. */
  async writeNote({ label = '', color = '', ...fields }) {
    await this.startNote(fields);
    if (label) await this.assignLabel(label);
    if (color) {
      await this.app.pressButtons('Colour');
      await this.app.chooseOption(color);
    }
    await this.app.pressButtons('Back');
  }

  async assignLabel(name) {
    await this.app.pressButtons('Labels');
    await this.app.fillField('Find or create a label', name);
    await this.app.page.keyboard.press('Enter');
    await expect(this.app.getControl('checkbox', name)).toBeChecked();
    await this.app.pressButtons('Done');
  }

  async setReminder(time) {
    await this.app.pressButtons('Reminder');
    await this.app.fillField('Time', time);
    await this.app.pressButtons('Set reminder');
  }

  async startChecklist(lines) {
    await this.app.pressButtons('Create', 'New checklist');
    await expect(this.items).toBeFocused();
    await this.pasteText(lines.join('\n'));
  }

  async pasteText(text) {
    await this.app.page.evaluate((value) => navigator.clipboard.writeText(value), text);
    await this.app.page.keyboard.press('ControlOrMeta+V');
  }

  async toggleItem(name) {
    await this.app.getControl('checkbox', name).click();
  }

  async expectSaved() {
    await this.app.expectText('Saved');
  }

  async expectItems(expectedTexts) {
    await expect
      .poll(() => this.items.evaluateAll((inputs) => inputs.map((input) => input.value)))
      .toEqual(expectedTexts);
  }

  /** `expected` is the text of the focused input, with "|" at the caret. */
  async expectCaret(expected) {
    const readCaret = () =>
      this.app.page.evaluate(() => {
        const { value = '', selectionStart } = document.activeElement;
        return `${value.slice(0, selectionStart)}|${value.slice(selectionStart)}`;
      });
    await expect.poll(readCaret).toBe(expected);
  }

  async getGripCenter(name) {
    const grip = this.app.getControl('button', `Reorder ${name}`);
    await grip.hover();
    const box = await grip.boundingBox();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  /** Drags an item to the window coordinate `targetY`, and holds it there during `whileHeld`. */
  async dragItem(name, targetY, { pointer = 'mouse', whileHeld = async () => {} } = {}) {
    const { page } = this.app;
    const { x, y } = await this.getGripCenter(name);
    const session = await page.context().newCDPSession(page);

    const sendPointer = async (phase, pointY) => {
      if (pointer === 'touch') {
        const touchPoints = phase === 'End' ? [] : [{ x, y: pointY }];
        await session.send('Input.dispatchTouchEvent', { type: `touch${phase}`, touchPoints });
      } else if (phase === 'Move') await page.mouse.move(x, pointY);
      else await (phase === 'Start' ? page.mouse.down() : page.mouse.up());
    };

    await sendPointer('Start', y);
    await expect(page.getByTestId('dragged-item')).toBeVisible();
    for (let step = 1; step <= 20; step++) {
      await sendPointer('Move', y + ((targetY - y) * step) / 20);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await whileHeld();
    await sendPointer('End', targetY);
    await expect(page.getByTestId('dragged-item')).toBeHidden();
  }
}
