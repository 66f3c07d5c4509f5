import { takeOutCard } from '@/features/cards/lib';
import { at, MORNING, newPhone, numberedCards } from '@/test/phone';
import { startRetest, startReview } from '@/test/sittings';
import { readStats } from '.';

async function studiedAt(...times: string[]) {
  const phone = await newPhone(numberedCards(10));
  for (const time of times) {
    phone.setTime(time);
    await (await startReview(phone)).answer('easy');
  }
  return phone;
}

it('is all zeros for an empty deck', async () => {
  const { db } = await newPhone();

  expect(await readStats(db, at(MORNING))).toMatchObject({
    cardCount: 0,
    reviewCount: 0,
    retention: 0,
    streak: 0,
  });
});

it('counts cards by state', async () => {
  const phone = await newPhone(numberedCards(7));
  await (await startReview(phone)).answer('hard', 'good', 'easy', 'again');

  const { states } = await readStats(phone.db, at(MORNING));

  expect(states.map(({ state, count }) => `${state} ${count}`)).toEqual([
    'new 3',
    'learning 1',
    'review 2',
    'relearning 1',
  ]);
});

it('leaves drill grades out of the reviews and the retention', async () => {
  const phone = await newPhone(numberedCards(4));
  await (await startReview(phone)).answer('again', 'hard', 'good', 'easy');
  await (await startRetest(phone)).answer('good');

  expect(await readStats(phone.db, at(MORNING))).toMatchObject({ reviewCount: 4, retention: 0.5 });
});

it('covers today and the 29 days before', async () => {
  const { db } = await studiedAt('2027-03-01 09:00', '2027-03-02 09:00', '2027-03-31 09:00');

  const { days } = await readStats(db, at('2027-03-31 12:00'));

  expect(days.map(({ count }) => count)).toEqual([1, ...Array(28).fill(0), 1]);
});

it.each([
  ['2027-03-02 12:00', 2],
  ['2027-03-03 23:59', 2],
  ['2027-03-04 00:00', 0],
])('at %s counts a streak of %i after study on 1 and 2 March', async (time, streak) => {
  const { db } = await studiedAt('2027-03-01 09:00', '2027-03-02 09:00');

  expect(await readStats(db, at(time))).toMatchObject({ streak });
});

it("keeps three days' study in Taipei as a streak of 3 in Berlin", async () => {
  const { db } = await studiedAt('2027-03-01 23:00', '2027-03-02 01:00', '2027-03-03 12:00');

  setTimeZone('Europe/Berlin');

  expect((await readStats(db, at('2027-03-03 20:00'))).streak).toBe(3);
});

it('keeps the streak when the studied card is deleted', async () => {
  const phone = await studiedAt(MORNING);

  await takeOutCard(phone.db, (await phone.logs())[0].cardId);

  expect((await readStats(phone.db, at(MORNING))).streak).toBe(1);
});
