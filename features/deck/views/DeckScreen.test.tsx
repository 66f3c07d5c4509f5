import { act } from '@testing-library/react-native';
import { deleteFromDeck, maybeControl, openApp, screen, tap, wait } from '@/test/app';
import { wholeDeck } from '@/test/backups';
import { dueAt, HELLO, HOUSE, WATER } from '@/test/phone';

const listed = () => screen.getAllByText(/^(水|厝|你好)$/).map((text) => text.children.join(''));

async function openDeckTab() {
  const phone = await openApp({
    cards: [
      { ...WATER, tags: ['drink'], recording: 'my voice', schedule: dueAt('2027-03-09 00:00') },
      { ...HOUSE, schedule: dueAt('2027-03-02 00:00') },
      { ...HELLO, schedule: dueAt('2027-04-01 00:00') },
    ],
  });
  await tap('Deck');
  return phone;
}

it('lists the newest first', async () => {
  await openDeckTab();

  expect(listed()).toEqual(['你好', '厝', '水']);
});

it('sorts by due date', async () => {
  await openDeckTab();

  await tap('Newest first');

  expect(listed()).toEqual(['厝', '水', '你好']);
});

it('filters by tag', async () => {
  await openDeckTab();

  await tap('drink');

  expect(listed()).toEqual(['水']);
});

it("shows every card again once a filter's last card is deleted", async () => {
  await openDeckTab();
  await tap('drink');

  await deleteFromDeck('水');

  expect(listed()).toEqual(['你好', '厝']);
});

it('asks before deleting a card that was swiped open', async () => {
  await openDeckTab();
  const [row] = screen.UNSAFE_root.findAll((node) => node.props.onSwipeableWillOpen);

  act(() => row.props.onSwipeableWillOpen());

  expect(screen.getByText('Delete this card?')).toBeOnTheScreen();
});

it('brings back the card, its schedule and its recording on Undo', async () => {
  const phone = await openDeckTab();
  const before = await wholeDeck(phone);
  await deleteFromDeck('水');

  await tap('Undo');

  expect(await wholeDeck(phone)).toEqual(before);
});

it('offers Undo for five seconds', async () => {
  await openDeckTab();
  await deleteFromDeck('水');

  await wait(4500);
  expect(maybeControl('Undo')).toBeOnTheScreen();

  await wait(600);
  expect(maybeControl('Undo')).toBeNull();
});

it('adds a topic as tagged cards, skipping words that are in the deck', async () => {
  const phone = await openDeckTab();

  await tap('Common words', 'Add: At home');

  const added = (await phone.cards()).slice(3);
  expect(added[0]).toMatchObject({ hanzi: '兜', tags: ['At home'] });
  expect(added.map((card) => card.hanzi)).not.toContain('厝');
});
