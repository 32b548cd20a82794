import { expect, test } from '@jest/globals';

import { findWebAddresses, parseAppLink, parseWebAddress } from '../../src/model/links';
import { countWords } from '../../src/model/text';
import { launchPhone } from '../support/testPhone';

test.each([
  ['tickfold://new', { type: 'new', noteType: 'text' }],
  ['tickfold://new/checklist/', { type: 'new', noteType: 'checklist' }],
  ['TICKFOLD://note/AB-12?from=calendar', { type: 'note', noteId: 'ab-12' }],
  ['tickfold://newsletter', null],
  ['https://example.com/note/1', null],
])('parseAppLink reads %s', (url, expected) => expect(parseAppLink(url)).toEqual(expected));

test('web addresses are found once each, without trailing punctuation', () => {
  const addresses = findWebAddresses(
    'See https://example.com/a, (www.example.org) and https://example.com/a. 1.5 kg, me@example.net',
  );
  expect(addresses.map(({ url }) => url)).toEqual([
    'https://example.com/a',
    'https://www.example.org/',
  ]);
});

test.each([
  'javascript:alert(1)',
  'file:///etc/hosts',
  'tickfold://new',
  'see https://example.com',
  'https://',
])('%s is not a web address', (text) => expect(parseWebAddress(text)).toBeNull());

test('the label of an address shows its real host', () => {
  expect(parseWebAddress('https://bank.example@other.example/pay').label).toBe('other.example/pay');
});

test.each([
  ["It's a well-known fact - really", 5],
  ['文件目录', 4],
  [' \n', 0],
])('%j has %d words', (text, expected) => expect(countWords(text)).toBe(expected));

test('shared text over the body limit becomes several notes and loses nothing', async () => {
  const phone = await launchPhone();
  await phone.services.notes.captureText('x'.repeat(150_000));
  const lengths = (await phone.readAllNotes()).map((note) => note.content.body.length);
  expect(lengths.sort()).toEqual([100_000, 50_000]);
});
