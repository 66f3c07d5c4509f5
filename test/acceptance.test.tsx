import { turnOnAirplaneMode } from './airplaneMode';
import { answer, control, fill, firstLaunch, maybeControl, openApp, screen, tap } from './app';
import { at, dueAt, HELLO, HOUSE, WATER } from './phone';

it('acceptance 1: a Traditional Chinese phone has zhuyin preselected', async () => {
  await firstLaunch('zh-Hant-TW');

  await tap('繼續');

  expect(screen.getByRole('radio', { name: /注音/ })).toBeChecked();
});

it('acceptance 2: a first card is in Deck and counts as new on Home', async () => {
  await openApp();

  await tap('Add card');
  await fill({ Hanzi: '水', Romanization: 'tsuí', Meaning: 'water' });
  await tap('Save');

  expect(screen.getByLabelText('New: 1')).toBeOnTheScreen();
  await tap('Deck');
  expect(control(/水/)).toHaveTextContent('水tsuíwaterNew');
});

it('acceptance 3: Good shows 1 day and makes a new card due tomorrow', async () => {
  const phone = await openApp({ cards: [WATER] });

  await tap('Review', 'Show answer', 'Good, 1 day');

  expect(await phone.schedules()).toMatchObject([
    { intervalDays: 1, dueAt: at('2027-03-02 00:00').toISOString() },
  ]);
});

it('acceptance 4: Again offers Retest, where Good removes the card', async () => {
  await openApp({ cards: [WATER] });
  await tap('Review');
  await answer('Again');

  await tap('Done', 'Retest (1)');
  await answer('Good');
  await tap('Done');

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
  expect(maybeControl(/Retest/)).toBeNull();
});

it('acceptance 5: a card stored as tshù shows as chhù in POJ', async () => {
  await openApp({ cards: [HOUSE] });

  await tap('Settings', /^Romanization/, /^POJ/, 'Back', 'Back', 'Deck');

  expect(screen.getByText('chhù')).toBeOnTheScreen();
});

it('acceptance 6: searching chhu lists 厝', async () => {
  await openApp();

  await tap('Search');
  await fill({ 'Word or meaning': 'chhu' });

  expect(screen.getByText('厝')).toBeOnTheScreen();
});

it('acceptance 7: a bundled word plays in airplane mode', async () => {
  turnOnAirplaneMode();
  const phone = await openApp({ cards: [HOUSE] });

  await tap('Review', 'Play');

  expect(phone.played).toEqual(['sound of 厝']);
});

it('acceptance 8: export, delete all and import bring back three cards and their due dates', async () => {
  const phone = await openApp({
    cards: [
      { ...WATER, schedule: dueAt('2027-03-04 00:00') },
      { ...HOUSE, schedule: dueAt('2027-04-20 00:00') },
      HELLO,
    ],
  });
  const schedules = await phone.schedules();

  await tap('Settings', /^Export/, /Delete all data/);
  await fill({ 'Type DELETE to confirm': 'DELETE' });
  await tap('Delete everything', 'Continue', 'Start learning');
  phone.willPick(phone.shared[0]);
  await tap('Import');

  expect(screen.getByLabelText('Cards added: 3')).toBeOnTheScreen();
  expect(await phone.hanzi()).toEqual(['水', '厝', '你好']);
  expect(await phone.schedules()).toEqual(schedules);
});

it('acceptance 9: a file without cards is refused and the deck is unchanged', async () => {
  const phone = await openApp({ cards: [WATER] });
  phone.willPick('{"version": 1, "schedules": [], "logs": []}');

  await tap('Settings', /^Import/);

  expect(screen.getByText('The field “cards” is missing or not valid.')).toBeOnTheScreen();
  expect(await phone.hanzi()).toEqual(['水']);
});

it('acceptance 10: a denied microphone gets a message, and the card still saves', async () => {
  const phone = await openApp();
  phone.services.microphone.requestAccess = async () => false;

  await tap('Add card', 'Record');
  expect(screen.getByText('Microphone access needed')).toBeOnTheScreen();

  await fill({ Hanzi: '水', Meaning: 'water' });
  await tap('Save');
  expect(await phone.cards()).toMatchObject([{ hanzi: '水', userAudioPath: null }]);
});

it('acceptance 11: the first lookup shows the notice, and Accept gives results at once', async () => {
  await openApp({ hasKey: true });
  await tap(/AI Dictionary/);
  await fill({ 'Word or phrase': 'house' });

  await tap('Look up');
  expect(screen.getByText('Send this to Google?')).toBeOnTheScreen();

  await tap('Accept');
  expect(screen.getByText('厝')).toBeOnTheScreen();
});

it('acceptance 12: with no key, Home has no AI buttons', async () => {
  await openApp();

  expect(control(/Converter/)).toBeOnTheScreen();
  expect(maybeControl(/AI Dictionary|AI Teacher|Generate/)).toBeNull();
});
