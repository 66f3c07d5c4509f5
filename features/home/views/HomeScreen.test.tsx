import { openApp, screen, setAppState, tap, wait } from '@/test/app';
import { at, dueAt, HOUSE, numberedCards, WATER } from '@/test/phone';

it('counts a card once its minutes are up', async () => {
  await openApp({ cards: [{ ...WATER, schedule: dueAt('2027-03-01 09:01', 0) }] });
  expect(screen.getByLabelText('Due: 0')).toBeOnTheScreen();

  await wait(60_000);

  expect(screen.getByLabelText('Due: 1')).toBeOnTheScreen();
});

it('empties Retest at midnight', async () => {
  jest.setSystemTime(at('2027-03-01 23:59'));
  await openApp({
    cards: [{ ...WATER, schedule: { ...dueAt('2027-03-05 00:00'), failedOn: '2027-03-01' } }],
  });
  expect(screen.getByText('Retest (1)')).toBeOnTheScreen();

  await wait(60_000);

  expect(screen.queryByText('Retest (1)')).toBeNull();
});

it('catches up on a return to the foreground', async () => {
  await openApp({ cards: [{ ...WATER, schedule: dueAt('2027-03-05 00:00') }] });

  jest.setSystemTime(at('2027-03-06 08:00'));
  await setAppState('active');

  expect(screen.getByLabelText('Due: 1')).toBeOnTheScreen();
});

it('says when the next review is, and what the limit holds back', async () => {
  await openApp({
    cards: [...numberedCards(3), { ...WATER, schedule: dueAt('2027-03-02 00:00') }],
    settings: { newPerDay: 0 },
  });

  expect(screen.root).toHaveTextContent(
    /Next review: TomorrowThe daily limit is holding back 3 new cards/,
  );
});

it.each(['home', '50%20 & more?#/'])('reviews just the tag %s from its chip', async (tag) => {
  const schedule = dueAt('2027-03-01 00:00');
  await openApp({
    cards: [
      { ...WATER, schedule },
      { ...HOUSE, schedule, tags: [tag] },
    ],
  });

  await tap(`Review ${tag} (1)`);

  expect(screen.getByText('厝')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 1')).toBeOnTheScreen();
});

it('shows zeros and a hint in Stats before any review', async () => {
  await openApp();

  await tap('Stats');

  expect(screen.root).toHaveTextContent(/0Days in a row0%RetentionReview a few cards/);
});
