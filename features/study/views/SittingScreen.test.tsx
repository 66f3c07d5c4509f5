import { fireEvent } from '@testing-library/react-native';
import { answer, control, fill, maybeControl, openApp, restartApp, screen, tap } from '@/test/app';
import { dueAt, HELLO, HOUSE, WATER } from '@/test/phone';

it('shows neither the meaning nor the grades before the card is turned', async () => {
  await openApp({ cards: [WATER] });

  await tap('Review');

  expect(screen.queryByText('water', { includeHiddenElements: true })).toBeNull();
  expect(maybeControl(/Good/)).toBeNull();
});

it('turns over on a tap, to the meaning, notes and tags', async () => {
  await openApp({ cards: [{ ...WATER, notes: 'Cold, please.', tags: ['drink'] }] });
  await tap('Review');

  fireEvent.press(screen.getByText('水'));

  expect(screen.root).toHaveTextContent(/水tsuí.*waterCold, please\.drink/);
});

it('shows each grade with its interval', async () => {
  await openApp({ cards: [{ ...WATER, schedule: dueAt('2027-03-01 00:00', 10) }] });

  await tap('Review', 'Show answer');

  expect(screen.root).toHaveTextContent(/Again10 minHard12 daysGood25 daysEasy33 days/);
});

it('keeps the card and says so when a grade cannot be saved', async () => {
  const phone = await openApp({ cards: [WATER, HOUSE] });
  await tap('Review');
  await phone.failWritesTo('review_logs');

  await answer('Good');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByText('water')).toBeOnTheScreen();
});

it('undoes every grade, from the summary too', async () => {
  await openApp({ cards: [WATER, HOUSE] });
  await tap('Review');
  await answer('Good', 'Again');

  await tap('Undo', 'Undo');

  expect(screen.getByText('水')).toBeOnTheScreen();
  expect(control('Undo')).toBeDisabled();
});

it('keeps the progress when the app is killed mid-review', async () => {
  const phone = await openApp({ cards: [WATER, HOUSE, HELLO] });
  await tap('Review');
  await answer('Good');

  await restartApp(phone);

  expect(screen.getByLabelText('New: 2')).toBeOnTheScreen();
});

it('shows an edit made mid-review', async () => {
  await openApp({ cards: [WATER] });
  await tap('Review', 'Show answer', 'Edit card');

  await fill({ Meaning: 'fresh water' });
  await tap('Save');

  expect(screen.getByText('fresh water')).toBeOnTheScreen();
});

it('sums up the grades, the time, the missed words, their return and the week ahead', async () => {
  await openApp({ cards: [WATER, HOUSE] });
  await tap('Review');

  await answer('Good', 'Again');

  expect(screen.root).toHaveTextContent(
    /Time taken: 1 second1 card is back at 9:10.AM\.1Again0Hard1Good0EasyMissed words厝/,
  );
  expect(screen.getByLabelText('Mar 2: 1')).toBeOnTheScreen();
});

describe('with listening on the front', () => {
  const settings = { reviewFront: 'listening' };

  it('plays the recording at once and hides the word', async () => {
    const phone = await openApp({ cards: [HOUSE], settings });

    await tap('Review');

    expect(phone.played).toEqual(['sound of 厝']);
    expect(screen.queryByText('厝')).toBeNull();
  });

  it('shows the word of a card with no recording', async () => {
    await openApp({ cards: [HELLO], settings });

    await tap('Review');

    expect(screen.getByText('你好')).toBeOnTheScreen();
  });
});

it('asks by the meaning with the headword masked and no play button', async () => {
  await openApp({
    cards: [{ ...HOUSE, gloss: 'house, as in 起厝' }],
    settings: { reviewFront: 'meaning' },
  });

  await tap('Review');

  expect(screen.getByText('house, as in 起＿')).toBeOnTheScreen();
  expect(maybeControl('Play')).toBeNull();
});

it("plays the learner's own recording before the ministry's", async () => {
  const phone = await openApp({ cards: [{ ...HOUSE, recording: 'my voice' }] });

  await tap('Review', 'Play', 'Dictionary recording');

  expect(phone.played).toEqual(['my voice', 'sound of 厝']);
});

it('disables Play when the file is missing', async () => {
  await openApp({ cards: [{ ...HELLO, userAudioPath: 'gone.m4a' }] });

  await tap('Review');

  expect(control('Play')).toBeDisabled();
});

describe('Retest', () => {
  beforeEach(async () => {
    await openApp({ cards: [WATER] });
    await tap('Review');
    await answer('Again');
    await tap('Retest (1)');
  });

  it('shows no intervals', async () => {
    await tap('Show answer');

    expect(control(/Good/)).toHaveTextContent('Good');
  });

  it('ends by saying that it was practice, and when the cards are back', async () => {
    await answer('Good');

    expect(screen.root).toHaveTextContent(/This was practice.*Back in Review: 9:10/);
  });
});
