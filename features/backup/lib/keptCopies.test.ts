import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { takeOutCard } from '@/features/cards/lib';
import { backupWith, importInto, wholeDeck } from '@/test/backups';
import { HOUSE, newPhone, WATER } from '@/test/phone';
import { checkAndCopyDaily, eraseStorage, sweepRecordings } from '.';
import { keptCopies } from './keptCopies';
import { lossFromRestoring, restoreCopy } from './restore';

const copiesOf = (phone) => keptCopies(phone.services.databases);

async function openOn(phone, ...daysOfMarch: number[]) {
  for (const day of daysOfMarch) {
    phone.setTime(`2027-03-${day} 09:00`);
    await checkAndCopyDaily(phone.services);
  }
}

/** As on a phone, where the app goes on while SQLite writes a copy. */
function makeCopiesSlow({ services: { databases } }) {
  const { connect } = databases;
  databases.connect = async (name) => {
    const driver = await connect(name);
    return { ...driver, run: (...args) => driver.run(...args).then(() => sleep(300)) };
  };
}

async function deleteFirstCard(phone) {
  await takeOutCard(phone.db, (await phone.cards())[0].id);
}

it('keeps one copy for each of the last seven days of use', async () => {
  const phone = await newPhone([WATER]);

  await openOn(phone, 10, 11, 13, 13, 15, 20, 21, 22, 30);

  expect(copiesOf(phone).map((copy) => copy.madeAt.getDate())).toEqual([
    30, 22, 21, 20, 15, 13, 11,
  ]);
});

it('leaves the chat out of a copy', async () => {
  const phone = await newPhone([WATER]);
  await phone.db.run(`INSERT INTO chat_messages VALUES ('1', 'user', 'my secret', '')`);

  await openOn(phone, 10);

  const file = phone.services.databases.pathOf(copiesOf(phone)[0].name);
  expect(fs.readFileSync(file).includes('my secret')).toBe(false);
});

it('keeps no copy of an empty deck', async () => {
  const phone = await newPhone();

  await openOn(phone, 10);

  expect(copiesOf(phone)).toEqual([]);
});

it('keeps a whole copy of each kind when an import starts during the daily one', async () => {
  const phone = await newPhone([WATER]);

  makeCopiesSlow(phone);

  await Promise.all([openOn(phone, 10), openOn(phone, 10), importInto(phone, backupWith())]);

  expect(
    copiesOf(phone)
      .map((copy) => copy.reason)
      .sort(),
  ).toEqual(['daily', 'import']);
});

it('keeps the last three copies from before an import', async () => {
  const phone = await newPhone([WATER]);

  for (let count = 0; count < 5; count++) await importInto(phone, backupWith());

  expect(copiesOf(phone).map((copy) => copy.serial)).toEqual([5, 4, 3]);
});

it('says what a restore would undo', async () => {
  const phone = await newPhone([WATER]);
  await importInto(phone, backupWith());

  expect(await lossFromRestoring(phone.db, phone.services, copiesOf(phone)[0])).toEqual({
    removedCards: 1,
    changedCards: 0,
    reviews: 1,
  });
});

it('restores the oldest of three copies, recordings and all', async () => {
  const phone = await newPhone([{ ...WATER, recording: 'my voice', tags: ['mine'] }]);
  const before = await wholeDeck(phone);
  for (let count = 0; count < 3; count++) await importInto(phone, backupWith(), 'replace');
  await sweepRecordings(phone.db, phone.services);

  await restoreCopy(phone.db, phone.services, copiesOf(phone)[2]);

  expect(await wholeDeck(phone)).toEqual(before);
});

it('can undo a restore', async () => {
  const phone = await newPhone([WATER]);
  await openOn(phone, 10);
  await phone.add([HOUSE]);
  await restoreCopy(phone.db, phone.services, copiesOf(phone)[0]);

  await restoreCopy(phone.db, phone.services, copiesOf(phone)[0]);

  expect(await phone.hanzi()).toEqual(['水', '厝']);
});

it("keeps a deleted card's recording while a copy names it", async () => {
  const phone = await newPhone([{ ...WATER, recording: 'my voice' }, HOUSE]);
  await openOn(phone, 10);
  await deleteFirstCard(phone);

  await sweepRecordings(phone.db, phone.services);

  expect(phone.services.files.recordings.list()).toHaveLength(1);
});

it('removes it once no copy does', async () => {
  const phone = await newPhone([
    { ...WATER, recording: 'gone' },
    { ...HOUSE, recording: 'in use' },
  ]);
  await openOn(phone, 10);
  await deleteFirstCard(phone);
  await openOn(phone, 11, 12, 13, 14, 15, 16, 17);

  await sweepRecordings(phone.db, phone.services);

  expect(phone.services.files.recordings.list().map(phone.recording)).toEqual(['in use']);
});

it('leaves no copy, recording, temporary file or readable text after an erase', async () => {
  const phone = await newPhone([{ ...WATER, notes: 'my secret', recording: 'my secret' }]);
  const { databases, files } = phone.services;
  await phone.db.run(`INSERT INTO chat_messages VALUES ('1', 'user', 'my secret', '')`);
  await openOn(phone, 10);
  files.scratch.appendText('kiti.json', 'my secret');

  await eraseStorage(phone.db, phone.services);

  expect([...copiesOf(phone), ...files.recordings.list(), ...files.scratch.list()]).toEqual([]);
  expect(
    databases
      .list()
      .filter((name) => fs.readFileSync(databases.pathOf(name)).includes('my secret')),
  ).toEqual([]);
});

it('leaves no copy when the daily one was under way at the erase', async () => {
  const phone = await newPhone([WATER]);
  makeCopiesSlow(phone);

  await Promise.all([
    openOn(phone, 10),
    sleep(50).then(() => eraseStorage(phone.db, phone.services)),
  ]);

  expect(phone.services.databases.list().filter((name) => !name.startsWith('deck.db'))).toEqual([]);
});
