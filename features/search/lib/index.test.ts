import { createDictionary } from '@/features/dictionary/lib';
import { HELLO, HOUSE, newPhone, WATER } from '@/test/phone';
import { findWords } from '.';
import { fieldForQuery } from './fieldForQuery';

async function search(typed: string, { cards = [], lang = 'en' } = {}) {
  const { db, services } = await newPhone(cards);
  const found = await findWords({ db, dictionary: createDictionary(services), lang }, typed);
  return {
    ...found,
    words: found.entries.map(({ entry }) => entry.hanzi),
    cards: found.cards.map((card) => card.hanzi),
  };
}

it.each([
  ['chhu', '厝'],
  ['tshu3', '厝'],
  ['TSHÙ', '厝'],
  ['ｔｓｈｕ', '厝'],
  ['house', '厝'],
  ['房屋', '厝'],
  ['li̍k-sú', '歷史'],
  ['lik8-su2', '歷史'],
  ['le̍k sú', '歷史'],
  ['liksu', '歷史'],
  ['历史', '歷史'],
  ['histo', '歷史'],
  ['thô͘-tāu', '塗豆'],
  ['tho-tau', '塗豆'],
  ['thou5tau7', '塗豆'],
  ['土豆', '塗豆'],
  ['sekai', '世界'],
  ['binatsai', '明仔載'],
  ['ooa', '芋仔'],
  ['pháiⁿ-sè', '歹勢'],
  ['phaiN-se', '歹勢'],
  ['phain se', '歹勢'],
  ['pinn-inn', '病院'],
  ['chhuan', '喘'],
  ['𠢕', '𠢕'],
  ['謝謝', '多謝'],
  ['thank you!', '多謝'],
  ['多謝。', '多謝'],
  ['台鐵', '臺鐵'],
  ['eat', '食'],
  ['beautiful', '媠'],
])('leads %s to %s', async (typed, hanzi) => {
  expect((await search(typed)).words[0]).toBe(hanzi);
});

it.each([
  ['Wasser', 'de'],
  ['nuoc', 'vi'],
  ['вода', 'ru'],
])('finds 水 by %s', async (typed, lang) => {
  expect((await search(typed, { lang })).words[0]).toBe('水');
});

it('puts the typed tone before a more common word', async () => {
  expect((await search('tshu2')).words.slice(0, 3)).toEqual(['取', '厝', '次']);
});

it.each(['%', '_', 'w*r', 'w?ter', '[a-z]x', '"', '-', "'; DROP TABLE cards; --"])(
  'finds nothing for %s',
  async (typed) => {
    expect(await search(typed, { cards: [WATER] })).toMatchObject({ words: [], cards: [] });
  },
);

it.each(['liho', 'li2 h', '好', 'ELL'])("finds the learner's card by %s", async (typed) => {
  expect((await search(typed, { cards: [WATER, HELLO] })).cards).toEqual(['你好']);
});

it('puts an exact card before an older one that only starts so', async () => {
  const fruit = { hanzi: '水果', romanTailo: 'tsuí-kó', gloss: 'fruit' };

  expect((await search('chui', { cards: [fruit, WATER] })).cards).toEqual(['水', '水果']);
});

it("finds a dictionary card by its gloss in today's language", async () => {
  expect((await search('Haus', { cards: [HOUSE], lang: 'de' })).cards).toEqual(['厝']);
});

it('says which entries are cards already', async () => {
  const { entries } = await search('tshù', { cards: [HOUSE] });

  expect(entries.slice(0, 2).map((found) => found.isInDeck)).toEqual([true, false]);
});

it.each([
  ['食飯', 'hanzi'],
  ['tsiah8 png7', 'romanTailo'],
  ['breakfast', 'gloss'],
])('starts a card from %s in its %s', (typed, field) => {
  expect(fieldForQuery(typed)).toEqual({ [field]: typed });
});
