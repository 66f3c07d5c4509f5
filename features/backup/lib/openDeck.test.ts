import fs from 'node:fs';
import { cardTable } from '@/features/cards/lib';
import { MIGRATIONS } from '@/lib/database';
import { HOUSE, newPhone, numberedCards, WATER } from '@/test/phone';
import { checkAndCopyDaily, openDeck, recreateDeck, sweepRecordings } from '.';
import { keptCopies } from './keptCopies';

const GARBAGE = 'not SQLite'.repeat(500);

/** Its copy has one card. A second card, with a recording, came later. */
async function closedPhone() {
  const phone = await newPhone([WATER]);
  await checkAndCopyDaily(phone.services);
  await phone.add([{ ...HOUSE, recording: 'my voice' }]);
  await phone.db.close();
  return { services: phone.services, deckFile: phone.services.databases.pathOf('deck.db') };
}

it('sets a damaged deck aside as it is', async () => {
  const { services, deckFile } = await closedPhone();
  fs.writeFileSync(deckFile, GARBAGE);

  await openDeck(services);

  const setAside = services.databases.list().find((name) => name.startsWith('damaged-'));
  expect(fs.readFileSync(services.databases.pathOf(setAside), 'utf8')).toBe(GARBAGE);
});

it.each([
  ['damaged', GARBAGE],
  ['emptied', ''],
])('offers the newest copy at every start after the file was %s', async (_what, content) => {
  const { services, deckFile } = await closedPhone();
  fs.writeFileSync(deckFile, content);
  await openDeck(services);

  expect(await openDeck(services)).toMatchObject({
    status: 'damaged',
    newestCopy: { cardCount: 1 },
  });
});

it("keeps a damaged deck's recordings after starting afresh", async () => {
  const { services, deckFile } = await closedPhone();
  fs.writeFileSync(deckFile, GARBAGE);
  await openDeck(services);
  await recreateDeck(services, null);

  await sweepRecordings((await openDeck(services)).db, services);

  expect(services.files.recordings.list()).toHaveLength(1);
});

it('finds damage deep in the file before it is copied', async () => {
  const { db, services } = await newPhone(numberedCards(500));
  await db.close();
  const deckFile = services.databases.pathOf('deck.db');
  fs.writeFileSync(deckFile, fs.readFileSync(deckFile).fill(7, 100_000, 120_000));

  expect(await checkAndCopyDaily(services)).toEqual({ isDamaged: true });
  expect(keptCopies(services.databases)).toEqual([]);
});

it('refuses a deck from a newer app and leaves it untouched', async () => {
  const { db, services } = await newPhone([WATER]);
  await db.exec('PRAGMA user_version = 99');
  await db.close();
  const bytes = () => fs.readFileSync(services.databases.pathOf('deck.db'), 'base64');
  const before = bytes();

  expect(await openDeck(services)).toEqual({ status: 'newer' });
  expect(bytes()).toBe(before);
});

it('keeps the cards and a copy through a migration', async () => {
  const { services } = await closedPhone();

  const { db } = await openDeck(services, {
    migrations: [...MIGRATIONS, 'ALTER TABLE cards ADD colour TEXT'],
  });

  expect(await cardTable.count(db)).toBe(2);
  expect(keptCopies(services.databases)[0].reason).toBe('migration');
});

it('passes over a copy that is damaged too', async () => {
  const phone = await newPhone([WATER]);
  const { databases } = phone.services;
  await checkAndCopyDaily(phone.services);
  await phone.add(numberedCards(500));
  phone.setTime('2027-03-02 09:00');
  await checkAndCopyDaily(phone.services);
  await phone.db.close();
  const newest = databases.pathOf(keptCopies(databases)[0].name);
  fs.writeFileSync(newest, fs.readFileSync(newest).fill(0, fs.statSync(newest).size - 8192));
  fs.writeFileSync(databases.pathOf('deck.db'), GARBAGE);

  expect(await openDeck(phone.services)).toMatchObject({ newestCopy: { cardCount: 1 } });
});
