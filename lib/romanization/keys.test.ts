import { fullKeys, searchKeys, toneKey } from '.';

const finds = (query: string, word: string) =>
  fullKeys(query).some((key) => searchKeys(word).some((wordKey) => wordKey.startsWith(key)));
const onTheWayTo = (query: string) => [...query].map((_, index) => query.slice(0, index + 1));

it.each([
  ['ｔｓｈｕ', 'tshù'],
  ['TSHÙ', 'tshù'],
  ['le̍k sú', 'li̍k-sú'],
  ['thô͘-tāu', 'thôo-tāu'],
  ['tho-tau', 'thôo-tāu'],
  ['thou5tau7', 'thôo-tāu'],
  ['sekai', 'sè-kài'],
  ['binatsai', 'bîn-á-tsài'],
  ['ooa', 'ōo-á'],
  ['phaiN-se', 'pháinn-sè'],
  ['phain se', 'pháinn-sè'],
  ['chhuan', 'tshuán'],
  ['chhuankhui', 'tshuán-khuì'],
  ['tshoankhui', 'tshuán-khuì'],
  ['hiahⁿ', 'hiannh'],
])('keeps matching at every letter of %s on the way to %s', (query, word) => {
  expect(onTheWayTo(query).filter((typed) => !finds(typed, word))).toEqual([]);
});

it('does not match another word', () => {
  expect(finds('tshu', 'tsuí')).toBe(false);
});

it('has no keys for text without letters', () => {
  expect(searchKeys('% _ " - 厝')).toEqual([]);
});

it('gives every spelling of a reading one tone key', () => {
  expect(['Thô͘-tāu', 'thoo5 tau7'].map(toneKey)).toEqual(['thôotāu', 'thôotāu']);
});
