import { describe, expect, test } from '@jest/globals';

import { TRANSLATIONS } from '../../src/i18n/translations';
import { chooseLanguage, LANGUAGES, matchLanguageTag } from '../../src/model/languages';
import { launchPhone } from '../support/testPhone';
import { waitUntil } from '../support/waitUntil';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** A form for zero, one or two may spell its number out. */
function listPlaceholders(key, text) {
  const placeholders = (text.match(/{{.*?}}/g) ?? []).sort();
  return /_(zero|one|two)$/.test(key)
    ? placeholders.filter((name) => !name.startsWith('{{count'))
    : placeholders;
}

const english = new Map(flattenMessages(TRANSLATIONS.en));

describe.each(LANGUAGES)('%s', (language) => {
  const messages = new Map(flattenMessages(TRANSLATIONS[language]));

  test('has every key, with exactly its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(new Set(messages.keys())).toEqual(new Set(expectedKeys));
  });

  test('keeps every placeholder', () => {
    for (const [key, text] of messages) {
      const englishText = english.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect([key, listPlaceholders(key, text)]).toEqual([key, listPlaceholders(key, englishText)]);
    }
  });
});

test.each([
  [['sv-SE', 'pt-BR', 'en-US'], 'pt'],
  [['zh-Hans-CN'], 'zh'],
  [['ja-JP'], 'en'],
])('the phone languages %j give %s', (languageTags, expected) =>
  expect(chooseLanguage(languageTags)).toBe(expected),
);

test.each([
  ['en-GB-u-fw-mon', 'en-GB'],
  ['en-DE', 'en-US'],
  ['de', 'de-AT'],
  ['pl-PL', undefined],
])('the speech language for %s is %s', (tag, expected) =>
  expect(matchLanguageTag(tag, ['en-GB', 'en-US', 'de-AT'])).toBe(expected),
);

test('the widget follows a change of language', async () => {
  const phone = await launchPhone();
  phone.services.startBackgroundWork();
  await phone.simulator.android.requestWidget();
  await phone.services.changeSettings({ language: 'de' });

  await waitUntil(() =>
    expect(phone.simulator.android.store.getState().widgets[1].rows).toMatchObject([
      { text: TRANSLATIONS.de.widget.noPinned },
    ]),
  );
});
