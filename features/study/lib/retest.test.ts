import { HELLO, HOUSE, newPhone, numberedCards, WATER } from '@/test/phone';
import { startRetest, startReview } from '@/test/sittings';

async function phoneThatFailed(cards) {
  const phone = await newPhone(cards);
  const review = await startReview(phone, { newPerDay: 100 });
  await review.answer(...cards.map(() => 'again'));
  return phone;
}

it("holds only today's Again cards", async () => {
  const phone = await newPhone([WATER, HOUSE, HELLO]);
  await (await startReview(phone)).answer('hard', 'again', 'good');

  expect(await (await startRetest(phone)).finish()).toEqual(['厝']);
});

it('shuffles them', async () => {
  const phone = await phoneThatFailed(numberedCards(20));

  expect(await (await startRetest(phone)).finish()).not.toEqual(await phone.hanzi());
});

it.each(['again', 'hard'])('puts a card behind the others after %s', async (grade) => {
  const retest = await startRetest(await phoneThatFailed([WATER, HOUSE, HELLO]));
  const first = retest.shown();

  await retest.answer(grade);

  expect((await retest.finish()).indexOf(first)).toBe(2);
});

it.each(['good', 'easy'])('has dropped a card after %s, in the next sitting too', async (grade) => {
  const phone = await phoneThatFailed([WATER, HOUSE]);

  await (await startRetest(phone)).answer(grade);

  expect(await (await startRetest(phone)).finish()).toHaveLength(1);
});

it('moves no ease, interval or due date', async () => {
  const phone = await phoneThatFailed([WATER]);
  const [before] = await phone.schedules();

  await (await startRetest(phone)).answer('again', 'hard', 'easy');

  expect(await phone.schedules()).toEqual([{ ...before, failedOn: null }]);
});

it('logs its grades as drill', async () => {
  const phone = await phoneThatFailed([WATER]);

  await (await startRetest(phone)).answer('good');

  expect(await phone.logs()).toMatchObject([{ drill: false }, { drill: true, grade: 'good' }]);
});

it('is empty after midnight', async () => {
  const phone = await phoneThatFailed([WATER]);

  phone.setTime('2027-03-02 00:00');

  expect((await startRetest(phone)).shown()).toBeNull();
});

it('can be finished after midnight', async () => {
  const phone = await phoneThatFailed([WATER, HOUSE]);
  const retest = await startRetest(phone);

  phone.setTime('2027-03-02 00:01');

  expect(await retest.finish()).toHaveLength(2);
});

it('takes back a card that fails again in Review', async () => {
  const phone = await phoneThatFailed([WATER]);
  await (await startRetest(phone)).answer('good');

  phone.setTime('2027-03-01 10:00');
  await (await startReview(phone)).answer('again');

  expect((await startRetest(phone)).shown()).toBe('水');
});

it('holds a card again once its Good is undone', async () => {
  const phone = await phoneThatFailed([WATER]);
  const retest = await startRetest(phone);
  await retest.answer('good');

  await retest.undo();

  expect((await startRetest(phone)).shown()).toBe('水');
});
