import { scheduleTable } from '@/features/cards/lib';
import { dayAfter } from '@/lib/calendar';
import { at, dueAt, HELLO, HOUSE, MORNING, newPhone, numberedCards, WATER } from '@/test/phone';
import { startReview } from '@/test/sittings';
import { readForecast, readToday } from './today';

async function afterTenNewCards() {
  const phone = await newPhone(numberedCards(40));
  await (await startReview(phone)).finish();
  return phone;
}

it('offers new cards up to the limit, and counts those held back', async () => {
  const { db } = await newPhone(numberedCards(14));

  expect(await readToday(db, at(MORNING), 10)).toMatchObject({ newCount: 10, heldBackCount: 4 });
});

it.each([
  ['later that day', '2027-03-01 23:59', 10, 0],
  ['after two weeks away', '2027-03-15 09:00', 10, 10],
  ['with the clock set back', '2027-02-26 09:00', 10, 0],
  ['with a lower limit', '2027-03-01 10:00', 3, 0],
  ['with a higher limit', '2027-03-01 10:00', 15, 5],
])('counts the new cards left %s', async (_when, time, newPerDay, newCount) => {
  const { db } = await afterTenNewCards();

  expect(await readToday(db, at(time), newPerDay)).toMatchObject({ newCount });
});

it('gives back the allowance and empties Retest when an Again is undone', async () => {
  const phone = await newPhone(numberedCards(20));
  const review = await startReview(phone);
  await review.answer('again');

  await review.undo();

  expect(await readToday(phone.db, at(MORNING), 10)).toMatchObject({
    newCount: 10,
    retestCount: 0,
  });
});

it('lists each tag that has cards due', async () => {
  const { db } = await newPhone([
    { ...WATER, tags: ['drink', 'basic'], schedule: dueAt('2027-03-01 00:00') },
    { ...HOUSE, tags: ['basic'], schedule: dueAt('2027-03-01 00:00') },
    { ...HELLO, tags: ['later'], schedule: dueAt('2027-03-02 00:00') },
  ]);

  expect((await readToday(db, at(MORNING), 10)).dueTags).toEqual([
    { tag: 'basic', count: 2 },
    { tag: 'drink', count: 1 },
  ]);
});

it('forecasts the seven days from tomorrow', async () => {
  const days = ['03-01', '03-02', '03-02', '03-08', '03-09'];
  const { db } = await newPhone(
    days.map((day) => ({ ...WATER, schedule: dueAt(`2027-${day} 00:00`) })),
  );

  const forecast = await readForecast(db, at(MORNING));

  expect(forecast.map(({ count }) => count)).toEqual([2, 0, 0, 0, 0, 0, 1]);
});

it.each(['Asia/Taipei', 'Europe/Berlin', 'America/Santiago'])(
  'serves each card once, on its day, through a year in %s',
  async (zone) => {
    setTimeZone(zone);
    const phone = await newPhone(numberedCards(60));
    const grades = ['good', 'again', 'hard', 'good', 'again', 'easy', 'hard'];
    const hours = ['01:30', '12:00', '23:30'];
    const dayDue = new Map(
      (await phone.cards()).map(({ id }, index) => [id, Math.floor(index / 10)]),
    );
    let answers = 0;

    for (let day = 0; day < 365; day++) {
      phone.setTime(`${dayAfter('2027-03-01', day)} ${hours[day % 3]}`);
      const expected = [...dayDue].filter(([, due]) => due === day).map(([id]) => id);
      const { dueCount, newCount } = await readToday(phone.db, phone.services.clock.now(), 10);

      const review = await startReview(phone);
      while (review.shown()) await review.answer(grades[answers++ % grades.length]);
      const served = review.state().answers.map(({ card }) => card.id);

      expect(served.sort()).toEqual(expected.sort());
      expect(dueCount + newCount).toBe(served.length);
      for (const { cardId, intervalDays } of await phone.schedules()) {
        if (served.includes(cardId)) dayDue.set(cardId, day + Math.max(1, intervalDays));
      }
    }
  },
);

it('makes a card due from the start of its day after travel', async () => {
  setTimeZone('America/Los_Angeles');
  const phone = await newPhone([WATER]);
  await (await startReview(phone)).answer('easy');

  setTimeZone('Asia/Taipei');
  await scheduleTable.followTimeZone(phone.db);

  expect(await phone.schedules()).toMatchObject([{ dueAt: at('2027-03-05 00:00').toISOString() }]);
});
