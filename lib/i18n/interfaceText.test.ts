import { createI18n } from './createI18n';
import { formatsFor } from './formats';
import { INTERFACE_TEXT } from './interfaceText';
import { LANGUAGE_TAGS } from './languages';

import { PluralRules } from './pluralRules';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

/** The English text under the keys that this language needs: one for each of its plural forms. */
function englishFor(tag: string) {
  const forms = new PluralRules(tag).resolvedOptions().pluralCategories;
  return flatten(INTERFACE_TEXT.en())
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      key.endsWith('_other')
        ? forms.map((form) => [key.replace(/other$/, form), text])
        : [[key, text]],
    );
}

/** A form such as "one day" may spell its count out. */
function placeholders(texts) {
  const inText = (key, text) =>
    (text.match(/{{.*?}}/g) ?? []).filter(
      (found) => !(found.includes('count') && /_(zero|one|two)$/.test(key)),
    );
  return Object.fromEntries(texts.map(([key, text]) => [key, inText(key, text).sort()]));
}

const filledKeys = (texts) =>
  texts
    .filter(([, text]) => text.trim())
    .map(([key]) => key)
    .sort();

describe.each(LANGUAGE_TAGS)('%s', (tag) => {
  it('has every key and each of its plural forms', () => {
    expect(filledKeys(flatten(INTERFACE_TEXT[tag]()))).toEqual(filledKeys(englishFor(tag)));
  });

  it('has every placeholder', () => {
    expect(placeholders(flatten(INTERFACE_TEXT[tag]()))).toEqual(placeholders(englishFor(tag)));
  });
});

it('loads only the language in use', () => {
  expect(Object.keys(createI18n('zh-Hant').store.data)).toEqual(['zh-Hant']);
});

it('writes numbers as the language does', () => {
  expect(formatsFor('de', createI18n('de').t).number(20000)).toBe('20.000');
});

it('writes dates as the language does', () => {
  expect(formatsFor('ja', createI18n('ja').t).day('2027-03-01T04:00:00Z')).toBe('3月1日');
});

it("picks a plural form with the phone's rules", () => {
  const rules = jest.spyOn(Intl, 'PluralRules').mockImplementation((tag) => new PluralRules(tag));

  expect(createI18n('ru').t('deck.cards', { count: 22 })).toBe('22 карточки');

  rules.mockRestore();
});

it.each([
  ['ar', 2, 'two'],
  ['ar', 1003, 'few'],
  ['ro', 1001, 'few'],
  ['pl', 25, 'many'],
  ['zh-Hant', 1, 'other'],
])('in %s gives %i the form %s', (tag, count, form) => {
  expect(new PluralRules(tag).select(count)).toBe(form);
});
