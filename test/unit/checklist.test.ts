import { randomUUID } from 'node:crypto';

import { describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { CaretTracker } from '../../src/model/caretTracker';
import {
  applyItemInput,
  findCheckedMatches,
  joinWithPrevious,
  splitItem,
} from '../../src/model/checklist';
import { assertWithinLimits, convertDraft } from '../../src/model/draft';
import { formatItem, parseListText } from '../../src/model/listText';

/** Each item's id is its text. */
function buildItems(...lines) {
  return parseListText(lines.join('\n')).map((item) => ({ ...item, id: item.text }));
}

function buildTextDraft(body) {
  return { title: '', content: { type: 'text', body } };
}

describe('parseListText', () => {
  test.each([
    '- milk',
    '* milk',
    '•milk',
    '– milk',
    '1. milk',
    '1) milk',
    '(1) milk',
    '１、milk',
    '[ ] milk',
    '- [] milk',
    '☐ milk',
    '\t-\u00a0milk  ',
    '\uFEFF- milk',
  ])('reads %j as an unchecked item', (line) =>
    expect(parseListText(line)).toEqual([{ text: 'milk', checked: false }]),
  );

  test.each(['[x] milk', '- [X] milk', '1. [x] milk', '☑ milk', '☑️ milk', '✅ milk'])(
    'reads %j as a checked item',
    (line) => expect(parseListText(line)).toEqual([{ text: 'milk', checked: true }]),
  );

  test.each([
    '-5 °C',
    '1.5 kg',
    '+49 30 1234',
    '*bold*',
    '2 eggs',
    '[draft] essay',
    '15. März',
    '(415) 555-0134',
  ])('leaves %j alone', (text) => expect(parseListText(text)).toEqual([{ text, checked: false }]));

  test('strips numbers that count up, wherever they start', () => {
    expect(parseListText('11. tea\n12) rice').map(formatItem)).toEqual(['☐ tea', '☐ rice']);
  });

  test.each(['\n', '\r\n', '\r', '\u2028', '\n \n\n'])('splits lines at %j', (separator) => {
    expect(parseListText(`a${separator}b${separator}`).map(formatItem)).toEqual(['☐ a', '☐ b']);
  });
});

describe('conversion', () => {
  test('list to text to list keeps every item and its state', () => {
    const text = fc
      .tuple(fc.constantFrom('', '- ', '1. ', '[x] ', '☑ '), fc.string({ unit: 'grapheme' }))
      .map((parts) => parts.join('').trim());
    const item = fc.record({ id: fc.uuid(), text: text.filter(Boolean), checked: fc.boolean() });

    fc.assert(
      fc.property(fc.array(item, { minLength: 1 }), (items) => {
        const draft = { title: '', content: { type: 'checklist', items } };
        const result = convertDraft(convertDraft(draft, randomUUID), randomUUID);
        expect(result.content.items.map(formatItem)).toEqual(items.map(formatItem));
      }),
    );
  });

  test.each(['x'.repeat(1_500), `${'word '.repeat(300)}end`, `x${'😀'.repeat(750)}`])(
    'an overlong line (%#) loses no character',
    (body) => {
      const draft = convertDraft(buildTextDraft(body), randomUUID);
      assertWithinLimits(draft);
      expect(draft.content.items.map((item) => item.text.toWellFormed()).join('')).toBe(body);
    },
  );

  test('too many lines are refused with the limit named', () => {
    const draft = convertDraft(buildTextDraft('a\n'.repeat(2_001)), randomUUID);
    expect(() => assertWithinLimits(draft)).toThrow('tooManyItems {"limit":2000}');
  });
});

describe('editing', () => {
  test('a split followed by a join restores the item, at any caret offset', () => {
    fc.assert(
      fc.property(fc.string(), fc.nat(), fc.boolean(), (text, seed, checked) => {
        const items = [{ id: 'item', text, checked }];
        const offset = seed % (text.length + 1);
        const split = splitItem(items, 'item', { start: offset, end: offset }, 'new');
        expect(joinWithPrevious(split.items, 'item', false)).toEqual({
          items,
          caret: { itemId: 'item', offset },
        });
      }),
    );
  });

  test.each([
    [true, ['☐ AC', '☑ B']],
    [false, ['☐ A', '☑ BC']],
  ])('with moveChecked %s, a join takes the item shown above', (moveChecked, expected) => {
    expect(
      joinWithPrevious(buildItems('A', '☑ B', 'C'), 'C', moveChecked).items.map(formatItem),
    ).toEqual(expected);
  });

  test('a paste in the middle of an item keeps the text on both sides', () => {
    const edit = applyItemInput(
      buildItems('buy today'),
      'buy today',
      'buy milk\n- eggs today',
      randomUUID,
    );
    expect(edit.items.map(formatItem)).toEqual(['☐ buy milk', '☐ eggs today']);
  });

  test('a keystroke past the item limit is refused', () => {
    const items = [{ id: 'item', text: 'x'.repeat(1_000), checked: false }];
    expect(() => applyItemInput(items, 'item', 'x'.repeat(1_001), randomUUID)).toThrow(
      'itemTooLong',
    );
  });

  test('suggestions match the start of a word in checked items, ignoring accents', () => {
    const items = buildItems('☑ Café beans', '☑ decaf', 'cafetière', 'caf');
    expect(findCheckedMatches(items, 'caf').map(formatItem)).toEqual(['☑ Café beans']);
  });
});

describe('native event order', () => {
  test('a Backspace reported after it deleted the last letter does not join', () => {
    const tracker = new CaretTracker(1);
    tracker.recordTextChange('a', '', 1_000);
    expect([tracker.recordBackspace(1_001), tracker.recordBackspace(1_002)]).toEqual([false, true]);
  });

  test('letters that reach the input before a split does are not duplicated', () => {
    const tracker = new CaretTracker(4);
    tracker.recordSplit('milk', 1_000);
    expect([
      tracker.removeStaleHead('milke', 1_010),
      tracker.removeStaleHead('milkeg', 1_020),
    ]).toEqual(['e', 'eg']);
  });
});
