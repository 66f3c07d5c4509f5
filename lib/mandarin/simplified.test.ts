import { toSimplified } from '.';

it.each([
  ['頭髮', '头发'],
  ['裡面', '里面'],
  ['看著', '看着'],
  ['著名', '著名'],
  ['乾淨', '干净'],
  ['乾坤', '乾坤'],
  ['牠們', '它们'],
  ['姪女', '侄女'],
])('writes %s as %s', (text, expected) => {
  expect(toSimplified(text)).toBe(expected);
});

it("keeps Taiwan's wording", () => {
  expect(toSimplified('計程車')).toBe('计程车');
});

it('leaves other text alone', () => {
  expect(toSimplified('Tâi-gí 𪜶 🙂\n')).toBe('Tâi-gí 𪜶 🙂\n');
});
