import { fill, openApp, screen, setAppState, tap, wait } from '@/test/app';
import { at, HOUSE, WATER } from '@/test/phone';

async function newCard(fields = {}, options = {}) {
  const phone = await openApp(options);
  await tap('Deck', 'Add card');
  await fill(fields);
  return phone;
}

async function edit(card) {
  const phone = await openApp({ cards: [card] });
  await tap('Deck', new RegExp(card.hanzi));
  return phone;
}

it('asks for the Hanzi and the meaning on Save', async () => {
  await newCard({ Hanzi: ' ' });

  await tap('Save');

  expect(screen.getAllByText('Fill in this field.')).toHaveLength(2);
});

it('fits 40 characters from beyond the basic plane', async () => {
  const phone = await newCard({ Hanzi: '𠢕'.repeat(40), Meaning: 'able' });

  await tap('Save');

  expect(await phone.hanzi()).toEqual(['𠢕'.repeat(40)]);
});

it('refuses 41 without cutting the text', async () => {
  await newCard({ Hanzi: '𠢕'.repeat(41), Meaning: 'able' });

  await tap('Save');

  expect(screen.getByText('Too long. Character limit: 40.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('𠢕'.repeat(41))).toBeOnTheScreen();
});

it('shows how a romanization will be saved', async () => {
  await newCard({ Romanization: 'chiah8 png7' });

  expect(screen.root).toHaveTextContent(/Saved as:tsia̍h pn̄g/);
});

it("gives a typed word its entry's recording", async () => {
  const phone = await newCard({ Hanzi: '水', Romanization: 'tsui2', Meaning: 'wet stuff' });

  await tap('Save', 'Home', 'Review', 'Play');

  expect(phone.played).toEqual(['sound of 水']);
});

it('takes the entry from a card that is edited into another word', async () => {
  const phone = await edit(HOUSE);

  await fill({ Hanzi: '厝頂尾溜' });
  await tap('Save');

  expect(await phone.cards()).toMatchObject([{ dictEntryId: null }]);
});

it('keeps the date of an unchanged card while the dictionary is being prepared', async () => {
  const prepare = ({ services }) => void (services.files.readText = () => new Promise(() => {}));
  const phone = await openApp({ cards: [HOUSE], prepare });
  const before = await phone.cards();

  await tap('Deck', /厝/, 'Save');

  expect(await phone.cards()).toEqual(before);
});

it('links an imported card to its entry on Save', async () => {
  const phone = await edit(WATER);

  await tap('Save');

  expect(await phone.cards()).toMatchObject([{ dictEntryId: 'd814' }]);
});

it('dates an edit after the one before, even with the clock set back', async () => {
  const phone = await edit(WATER);
  jest.setSystemTime(at('2027-02-01 09:00'));

  await fill({ Meaning: 'fresh water' });
  await tap('Save');

  expect(await phone.cards()).toMatchObject([
    { updatedAt: at('2027-03-01 09:00:00.001').toISOString() },
  ]);
});

it('suggests entries for a typed reading', async () => {
  const phone = await newCard({ Romanization: 'chhu3' });

  await tap(/house; home/, 'Save');

  expect(await phone.cards()).toMatchObject([
    { ...HOUSE, gloss: 'house; home', glossFromDictionary: true, source: 'dictionary' },
  ]);
});

it('fills in a word from the picker and keeps a typed meaning', async () => {
  const phone = await newCard({ Meaning: 'my place' });
  await tap('Find in the dictionary');
  await fill({ 'Word or meaning': 'house' });

  await tap('Use this word', 'Save');

  expect(await phone.cards()).toMatchObject([{ ...HOUSE, gloss: 'my place' }]);
});

it('offers the romanization in place of Hanzi', async () => {
  const phone = await newCard({ Romanization: 'li2 ho2', Meaning: 'hello' });

  await tap('Use the romanization', 'Save');

  expect(await phone.hanzi()).toEqual(['lí hó']);
});

it('warns of a duplicate and still saves it', async () => {
  const phone = await newCard(
    { Hanzi: '水', Romanization: 'chúi', Meaning: 'again' },
    { cards: [WATER] },
  );
  expect(screen.getByText(/Another card has this word/)).toBeOnTheScreen();

  await tap('Save');

  expect(await phone.hanzi()).toEqual(['水', '水']);
});

it("trims tags and takes the deck's letter case", async () => {
  const phone = await newCard(
    { Hanzi: '茶', Meaning: 'tea', Tags: ' DRINK , hot，Hot' },
    { cards: [{ ...WATER, tags: ['Drink'] }] },
  );

  await tap('Save');

  expect((await phone.cards())[1].tags).toEqual(['Drink', 'hot']);
});

it("suggests the deck's tags", async () => {
  const phone = await newCard(
    { Hanzi: '茶', Meaning: 'tea', Tags: 'dr' },
    { cards: [{ ...WATER, tags: ['Drink'] }] },
  );

  await tap('Add the tag Drink', 'Save');

  expect((await phone.cards())[1].tags).toEqual(['Drink']);
});

it('asks before leaving unsaved changes', async () => {
  await newCard({ Hanzi: '茶' });

  await tap('Back', 'Keep editing');

  expect(screen.getByDisplayValue('茶')).toBeOnTheScreen();
});

it('keeps the text and says so when it cannot be saved', async () => {
  const phone = await newCard({ Hanzi: '茶', Meaning: 'tea' });
  await phone.failWritesTo('schedules');

  await tap('Save');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('茶')).toBeOnTheScreen();
});

describe('a recording', () => {
  const recordingOf = async (phone) => phone.recording((await phone.cards())[0].userAudioPath);

  it('shows its time and stops at 15 seconds', async () => {
    await newCard();
    await tap('Record');

    await wait(14_000);
    expect(screen.getByText('14 s of 15 s')).toBeOnTheScreen();

    await wait(1000);
    expect(screen.getByText('Your recording')).toBeOnTheScreen();
  });

  it('stops when the app leaves the foreground', async () => {
    await newCard();
    await tap('Record');

    await setAppState('background');

    expect(screen.getByText('Your recording')).toBeOnTheScreen();
  });

  it('replaces the old one on Save', async () => {
    const phone = await edit({ ...WATER, recording: 'old take' });

    await tap('Record again', 'Stop', 'Save');

    expect(await recordingOf(phone)).toBe('take 1');
  });

  it('leaves the old one when the edit is discarded', async () => {
    const phone = await edit({ ...WATER, recording: 'old take' });

    await tap('Record again', 'Stop', 'Back', 'Discard');

    expect(await recordingOf(phone)).toBe('old take');
  });

  it('can be deleted', async () => {
    const phone = await edit({ ...WATER, recording: 'old take' });

    await tap('Delete recording', 'Save');

    expect(await phone.cards()).toMatchObject([{ userAudioPath: null }]);
  });
});
