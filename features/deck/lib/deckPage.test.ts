import { dueAt, HOUSE, newPhone, numberedCards, WATER } from '@/test/phone';
import { readDeckPage } from './deckPage';

it.each(['due', 'created'])('gives each card once over the pages in %s order', async (order) => {
  const { db } = await newPhone(numberedCards(120, { schedule: dueAt('2027-03-02 00:00') }));

  const pages = await Promise.all(
    [0, 50, 100].map((offset) => readDeckPage(db, order, null, offset)),
  );

  expect(pages.map((page) => page.nextOffset)).toEqual([50, 100, null]);
  expect(new Set(pages.flatMap((page) => page.cards.map(({ card }) => card.id))).size).toBe(120);
});

it('puts new cards last in due order', async () => {
  const { db } = await newPhone([HOUSE, { ...WATER, schedule: dueAt('2027-06-01 00:00') }]);

  const { cards } = await readDeckPage(db, 'due', null, 0);

  expect(cards.map(({ card }) => card.hanzi)).toEqual(['水', '厝']);
});
