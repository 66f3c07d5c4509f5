import fc from 'fast-check';
import { takeOutCard, GRADES } from '@/features/cards/lib';
import { dueAt, HELLO, HOUSE, newPhone, numberedCards, WATER } from '@/test/phone';
import { startReview } from '@/test/sittings';
import { recapOf } from './recap';

it('serves the longest overdue first, then new cards, oldest first', async () => {
  const phone = await newPhone([
    ...numberedCards(2),
    { ...WATER, schedule: dueAt('2027-03-01 00:00') },
    { ...HOUSE, schedule: dueAt('2027-02-01 00:00') },
    { ...HELLO, schedule: dueAt('2027-03-02 00:00') },
  ]);

  const review = await startReview(phone);

  expect(await review.finish()).toEqual(['厝', '水', '字1', '字2']);
});

it("serves only a tag's due cards for that tag", async () => {
  const due = dueAt('2027-03-01 00:00');
  const phone = await newPhone([
    { ...WATER, schedule: due },
    { ...HOUSE, schedule: due, tags: ['Home'] },
    { ...HELLO, tags: ['Home'] },
  ]);

  const review = await startReview(phone, { tag: 'Home' });

  expect(await review.finish()).toEqual(['厝']);
});

it('brings a failed card back into the review when its time comes', async () => {
  const phone = await newPhone([WATER, HOUSE, HELLO]);
  const review = await startReview(phone);
  await review.answer('again');

  phone.setTime('2027-03-01 09:11');

  expect(await review.finish()).toEqual(['厝', '水', '你好']);
});

it('brings back a card that failed in an earlier sitting', async () => {
  const phone = await newPhone([WATER, HOUSE]);
  await (await startReview(phone)).answer('again');
  const review = await startReview(phone);

  phone.setTime('2027-03-01 09:11');

  expect(await review.finish()).toEqual(['厝', '水']);
});

it('passes over a card that has left the deck', async () => {
  const phone = await newPhone([WATER, HOUSE, HELLO]);
  const review = await startReview(phone);

  await takeOutCard(phone.db, (await phone.cards())[1].id);

  expect(await review.finish()).toEqual(['水', '你好']);
});

it('takes two taps 80 ms apart as one grade', async () => {
  const phone = await newPhone([WATER, HOUSE]);
  const review = await startReview(phone);
  await review.answer('good');

  phone.pass(80);
  await review.state().grade('good');

  expect(await phone.logs()).toHaveLength(1);
});

it('takes a second tap during the write as no grade', async () => {
  const phone = await newPhone([WATER, HOUSE]);
  const { reveal, grade } = (await startReview(phone)).state();
  reveal();
  phone.pass(1000);

  await Promise.all([grade('good'), grade('easy')]);

  expect(await phone.logs()).toMatchObject([{ grade: 'good' }]);
});

it("doesn't turn the next card over on the second half of a double tap", async () => {
  const phone = await newPhone([WATER, HOUSE]);
  const review = await startReview(phone);
  await review.answer('good');

  phone.pass(80);
  review.state().reveal();

  expect(review.state().revealed).toBe(false);
});

it('grades nothing on a double tap to reveal', async () => {
  const phone = await newPhone([WATER]);
  const review = await startReview(phone);

  review.state().reveal();
  phone.pass(80);
  await review.state().grade('hard');

  expect(await phone.logs()).toEqual([]);
});

it("leaves the schedule alone when the log can't be written", async () => {
  const phone = await newPhone([WATER]);
  const review = await startReview(phone);
  await phone.failWritesTo('review_logs');

  await review.answer('good').catch(() => {});

  expect(await phone.schedules()).toMatchObject([{ state: 'new' }]);
});

it('counts five minutes at most for a card that was put down', async () => {
  const phone = await newPhone([WATER, HOUSE]);
  const review = await startReview(phone);
  await review.answer('good');
  phone.setTime('2027-03-01 15:00');
  await review.answer('good');

  expect(recapOf(review.state().answers, review.state().startedAt).seconds).toBe(302);
});

it('restores every schedule and log when any run of grades is undone', async () => {
  const phone = await newPhone([
    ...numberedCards(4, { schedule: dueAt('2027-02-27 00:00') }),
    WATER,
    HOUSE,
  ]);
  const before = await phone.schedules();

  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...GRADES), { maxLength: 12 }), async (grades) => {
      const review = await startReview(phone);
      for (const grade of grades) {
        phone.pass(4 * 60_000);
        await review.answer(grade);
      }

      while (review.state().answers.length > 0) await review.undo();

      expect(await phone.schedules()).toEqual(expect.arrayContaining(before));
      expect(await phone.logs()).toEqual([]);
    }),
    { seed: 5, numRuns: 30 },
  );
});
