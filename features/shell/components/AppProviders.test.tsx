import fs from 'node:fs';
import { checkAndCopyDaily } from '@/features/backup/lib';
import { turnOnAirplaneMode } from '@/test/airplaneMode';
import { answer, deleteFromDeck, fill, firstLaunch, openApp, screen, tap } from '@/test/app';
import { WATER } from '@/test/phone';

const damagedFrom =
  (offset: number) =>
  async ({ db, services }) => {
    await checkAndCopyDaily(services);
    await db.close();
    const file = services.databases.pathOf('deck.db');
    fs.writeFileSync(file, fs.readFileSync(file).fill(7, offset));
  };

it('offers Retry when the start fails', async () => {
  const prepare = ({ services }) =>
    void jest.spyOn(services.databases, 'connect').mockRejectedValueOnce(new Error('Busy.'));
  await openApp({ cards: [WATER], prepare });

  await tap('Retry');

  expect(screen.getByLabelText('New: 1')).toBeOnTheScreen();
});

it.each([
  ['at the start', 0],
  ['by a later query', 4096],
])('offers the newest copy when damage is found %s', async (_when, offset) => {
  await openApp({ cards: [WATER], prepare: damagedFrom(offset) });

  await tap('Restore the newest copy');

  expect(screen.getByLabelText('New: 1')).toBeOnTheScreen();
});

it('asks for an update when the deck is from a newer app', async () => {
  await openApp({ prepare: ({ db }) => db.exec('PRAGMA user_version = 99') });

  expect(screen.getByText('Update Kì-tî')).toBeOnTheScreen();
});

it('keeps the deck when lost settings lead back to onboarding', async () => {
  await openApp({
    cards: [WATER],
    prepare: ({ services }) => services.settingsStore.set('settings', '{'),
  });

  await tap('Continue', 'Start learning');

  expect(screen.getByLabelText('New: 1')).toBeOnTheScreen();
});

it('goes through every core flow without the network', async () => {
  const network = turnOnAirplaneMode();
  const phone = await firstLaunch('en-US');

  await tap('Continue', 'Start learning', 'Search');
  await fill({ 'Word or meaning': 'chhu' });
  await tap('Play', 'Add as card', 'Record', 'Stop', 'Save', 'Home', 'Review');
  await answer('Again');
  await tap('Retest (1)');
  await answer('Good');
  await tap('Done', 'Stats', 'Deck');
  await deleteFromDeck('厝');
  await tap('Undo', 'Common words', 'Add: Family', 'Back', 'Home', /Converter/, 'Back');
  await tap('Settings', /Credits/, 'Back', /^Export/);
  phone.willPick(phone.shared[0]);
  await tap(
    /^Import/,
    'Merge',
    'Done',
    /Automatic copies/,
    /Before an import/,
    'Restore',
    'Back',
    /Delete all data/,
  );
  await fill({ 'Type DELETE to confirm': 'DELETE' });
  await tap('Delete everything');

  expect(network).not.toHaveBeenCalled();
  expect(phone.services.ai).not.toHaveBeenCalled();
});
