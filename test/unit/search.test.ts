import { beforeEach, describe, expect, test } from '@jest/globals';
import fc from 'fast-check';

import { buildHighlights, markMatches, parseSearchTerms } from '../../src/model/search';
import { launchPhone } from '../support/testPhone';

function getMatchedTexts(segments) {
  return segments.filter((segment) => segment.isMatch).map((segment) => segment.text);
}

describe('searching', () => {
  let phone;
  const searchTitles = async (query, filter) =>
    (await phone.searchNotes(query, filter)).map(({ note }) => note.title);

  beforeEach(async () => {
    phone = await launchPhone();
  });

  test.each([
    ['录', '文件目录', ['录']],
    ['目录 文件', '文件目录', ['文件目录']],
    ['istanbul', 'to İstanbul soon', ['İstanbul']],
    ['lodz', 'to Łódź soon', ['Łódź']],
    ['strasse 5', 'Große Straße 5', ['Straße', '5']],
    ['cafe', 'a cafe\u0301 visit', ['cafe\u0301']],
    ['كتب', 'هو كَتَبَ', ['كَتَبَ']],
    ['елка', 'Ёлка', ['Ёлка']],
    ['οδος', 'ΟΔΌΣ', ['ΟΔΌΣ']],
    ["don't", 'Don’t go', ['Don’t']],
    ['%', '50% off', ['%']],
    ['_', 'snake_case', ['_']],
    ['"', 'a "b', ['"']],
    ['C++', 'learn C++', ['C++']],
    ['16-3', 'won 16-3', ['16-3']],
  ])('%s finds only %s, with the right letters marked', async (query, body, expected) => {
    await phone.addNote({ body });
    await phone.addNote({ body: 'C 16 3 unrelated' });

    const results = await phone.searchNotes(query);
    expect(results.map(({ highlights }) => getMatchedTexts(highlights.snippet))).toEqual([
      expected,
    ]);
  });

  test.each([
    ['かき', 'かぎ'],
    ['कल', 'काल'],
    ['milk bread', 'milk eggs'],
  ])('%s does not find %s', async (query, body) => {
    await phone.addNote({ body });
    expect(await phone.searchNotes(query)).toEqual([]);
  });

  test('a query of thousands of words still runs', async () => {
    const body = Array.from({ length: 3_000 }, (_, index) => `w${index}`).join(' ');
    await phone.addNote({ title: 'long', body });
    expect(await searchTitles(body)).toEqual(['long']);
  });

  test('archived notes are found, and trashed ones are not', async () => {
    await phone.addNote({ title: 'archived', list: 'milk', archived: true });
    await phone.addNote({ title: 'trashed', list: 'milk', deletedAt: Date.now() });
    expect(await searchTitles('m')).toEqual(['archived']);
  });

  test.each([
    [{ colorId: 7 }, { colorId: 7 }],
    [{ isPinned: true }, { pinned: true }],
    [{ noteType: 'checklist' }, { list: 'tea' }],
    [{ hasReminder: true }, { reminder: { fireAt: 0, repeat: 'daily' } }],
  ])('the filter %j works without text', async (filter, fields) => {
    await phone.addNote({ title: 'match', ...fields });
    await phone.addNote({ title: 'other', reminder: { fireAt: 0, repeat: 'none' } });
    expect(await searchTitles('', filter)).toEqual(['match']);
  });

  test('the date range covers whole local days at both ends', async () => {
    setTimeZone('Pacific/Auckland');
    for (const time of ['03-09T23:59', '03-10T00:00', '03-12T23:59', '03-13T00:00']) {
      phone.setTime(`2027-${time}`);
      await phone.addNote({ title: time });
    }
    expect(
      await searchTitles('', { editedDays: { from: '2027-03-10', to: '2027-03-12' } }),
    ).toEqual(['03-12T23:59', '03-10T00:00']);
  });
});

describe('highlights', () => {
  test('a word is marked exactly, whatever folding does to the text before it', () => {
    const surroundingText = fc.string({
      unit: fc.constantFrom('ß', 'İ', 'ﬁ', 'e\u0301', '😀', 'كَ', 'が', '한', '…', ' '),
    });
    fc.assert(
      fc.property(surroundingText, surroundingText, (before, after) => {
        const segments = markMatches(`${before}Łódź${after}`, ['lodz']);
        expect(getMatchedTexts(segments)).toEqual(['Łódź']);
        expect(segments.map((segment) => segment.text).join('')).toBe(`${before}Łódź${after}`);
      }),
    );
  });

  test('the snippet is short and surrounds a match deep in a long note', () => {
    const { snippet } = buildHighlights(
      '',
      `${'Straße '.repeat(9_000)}needle ${'more '.repeat(500)}`,
      parseSearchTerms('needle'),
    );
    expect(snippet.map((segment) => segment.text).join('')).toMatch(
      /^…(Straße ){1,5}needle .{100,160}…$/,
    );
  });
});
