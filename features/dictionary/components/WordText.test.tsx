import { createI18n } from '@/lib/i18n';
import { fill, openApp, screen, tap } from '@/test/app';
import { HOUSE } from '@/test/phone';

const german = createI18n('de').t;

async function listInGerman(card) {
  const phone = await openApp({ cards: [card] });
  await tap(
    'Settings',
    /Native language/,
    /Deutsch/,
    german('common.back'),
    german('common.back'),
    german('tabs.deck'),
  );
  return phone;
}

async function listWith(readingAid: string, card) {
  await openApp({ cards: [card], settings: { readingAid } });
  await tap('Deck');
}

it('shows a dictionary gloss in the new language without rewriting the card', async () => {
  const phone = await listInGerman({ ...HOUSE, glossLang: 'en', glossFromDictionary: true });

  expect(screen.getByText(/^Haus/)).toBeOnTheScreen();
  expect(await phone.cards()).toMatchObject([{ gloss: 'house' }]);
});

it('leaves a typed gloss as it was typed', async () => {
  await listInGerman(HOUSE);

  expect(screen.getByText('house')).toBeOnTheScreen();
});

it("names the language of a gloss that isn't the learner's, and only offers it in the editor", async () => {
  await openApp({ settings: { nativeLang: 'de' } });
  await tap(german('tabs.search'));
  await fill({ [german('search.placeholder')]: 'liksu' });

  await tap(german('search.addAsCard'));
  expect(screen.getByLabelText(german('editor.meaning'))).toHaveDisplayValue('');

  await tap(/Englisch/);
  expect(screen.getByLabelText(german('editor.meaning'))).toHaveDisplayValue('history');
});

it.each([
  ['zhuyin', /厝tshùㄈㄤˊ房˙ㄗ子/],
  ['pinyin', /厝tshùfáng房zi子/],
])('puts %s over a typed Mandarin gloss and not over the headword', async (aid, text) => {
  await listWith(aid, { ...HOUSE, gloss: '房子' });

  expect(screen.root).toHaveTextContent(text);
});

it('gives a Japanese gloss no reading aid', async () => {
  await listWith('zhuyin', { ...HOUSE, gloss: '家屋', glossLang: 'ja' });

  expect(screen.getByText('家屋')).toBeOnTheScreen();
});
