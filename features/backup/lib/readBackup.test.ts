import { backupWith, CARD, importInto, LOG, SCHEDULE, wholeDeck } from '@/test/backups';
import { newPhone, WATER } from '@/test/phone';
import { stageImport } from '.';

async function imported(content: string) {
  const phone = await newPhone();
  await importInto(phone, content);
  return phone;
}

const versionLast = (version, changes = {}) =>
  backupWith({ ...changes, version: undefined }).replace(/}$/, `, "version": ${version}}`);

it('reads a backup that has none of our optional fields', async () => {
  const phone = await imported(backupWith());

  expect(await phone.cards()).toEqual([CARD]);
  expect(await phone.logs()).toEqual([{ ...LOG, localDay: '2027-02-03', wasNew: false }]);
});

it.each([
  ['a byte-order mark and CRLF', `\ufeff${backupWith().replaceAll('\n', '\r\n')}\r\n`],
  ['its version last', versionLast(1)],
  [
    'fields that we do not know',
    backupWith({ comment: { cards: [1] }, cards: [{ ...CARD, colour: 'red' }] }),
  ],
  ['tone numbers', backupWith({ cards: [{ ...CARD, romanTailo: 'te5' }] })],
  [
    'a time with an offset',
    backupWith({ schedules: [{ ...SCHEDULE, dueAt: '2027-02-04T00:00:00+08:00' }] }),
  ],
  [
    'a time with a space and a short offset',
    backupWith({ schedules: [{ ...SCHEDULE, dueAt: '2027-02-04 00:00:00+0800' }] }),
  ],
  ['a tag twice', backupWith({ cards: [{ ...CARD, tags: [' drink', 'DRINK', ''] }] })],
])('reads a backup with %s like a clean one', async (_what, content) => {
  expect(await wholeDeck(await imported(content))).toEqual(
    await wholeDeck(await imported(backupWith())),
  );
});

it('starts a card that has no schedule as new', async () => {
  const phone = await imported(backupWith({ schedules: [] }));

  expect(await phone.schedules()).toMatchObject([{ cardId: 'card-1', state: 'new' }]);
});

it.each([
  ['today', '2027-03-01T00:30:00Z', '2027-03-01'],
  ['last month', '2027-02-04T00:00:00Z', null],
])(
  'keeps a failed card in Retest only for the day of the export: %s',
  async (_when, exportedAt, failedOn) => {
    const phone = await imported(
      backupWith({ exportedAt, schedules: [{ ...SCHEDULE, failedToday: true }] }),
    );

    expect(await phone.schedules()).toMatchObject([{ failedOn }]);
  },
);

it('gives a recording a name of ours, wherever the file says that it was', async () => {
  const phone = await imported(
    backupWith({
      cards: [
        { ...CARD, userAudioPath: '../databases/deck.db', userAudioBase64: btoa('my voice') },
      ],
    }),
  );

  const [{ userAudioPath }] = await phone.cards();

  expect(userAudioPath).toMatch(/^[\w-]+\.m4a$/);
  expect(phone.recording(userAudioPath)).toBe('my voice');
});

it('drops the name of a recording that is not in the file', async () => {
  const phone = await imported(
    backupWith({ cards: [{ ...CARD, userAudioPath: '../databases/deck.db' }] }),
  );

  expect(await phone.cards()).toMatchObject([{ userAudioPath: null }]);
});

const badRecord = (list, position, field) => ({ kind: 'badRecord', list, position, field });

it.each([
  ['an empty file', '', { kind: 'notBackup' }],
  ['a CSV file', 'hanzi,gloss\n水,water\n', { kind: 'notBackup' }],
  ['an Anki package', Uint8Array.of(0x50, 0x4b, 3, 4, 0xff, 0), { kind: 'notBackup' }],
  ['some other JSON', '{"name": "app", "version": "1.0.0"}', { kind: 'notBackup' }],
  ['some other JSON with a high version', '{"version": 3, "sources": []}', { kind: 'notBackup' }],
  ['a JSON list', '[{"cards": []}]', { kind: 'notBackup' }],
  ['a file cut short', backupWith().slice(0, -40), { kind: 'incomplete' }],
  ['broken JSON', backupWith().replace('"tea",', '"tea"'), { kind: 'malformed' }],
  ['a newer version', backupWith({ version: 2 }), { kind: 'newer' }],
  [
    'a newer version, named after its strange cards',
    versionLast(2, { cards: [{ word: '茶' }] }),
    { kind: 'newer' },
  ],
  ['no cards', backupWith({ cards: undefined }), { kind: 'badField', field: 'cards' }],
  [
    'cards that are not a list',
    backupWith({ cards: { first: CARD } }),
    { kind: 'badField', field: 'cards' },
  ],
  [
    'a bad setting',
    backupWith({ settings: { newPerDay: 500 } }),
    { kind: 'badField', field: 'settings.newPerDay' },
  ],
  [
    'a card with no Hanzi',
    backupWith({ cards: [CARD, { ...CARD, id: 'b', hanzi: '' }] }),
    badRecord('cards', 2, 'hanzi'),
  ],
  ['one id on two cards', backupWith({ cards: [CARD, CARD] }), badRecord('cards', 2, 'id')],
  [
    'bad base64',
    backupWith({ cards: [{ ...CARD, userAudioBase64: 'a b!' }] }),
    badRecord('cards', 1, 'userAudioBase64'),
  ],
  [
    'a schedule of no card',
    backupWith({ schedules: [{ ...SCHEDULE, cardId: 'x' }] }),
    badRecord('schedules', 1, 'cardId'),
  ],
  [
    'a time with no zone',
    backupWith({ logs: [{ ...LOG, reviewedAt: '2027-02-02T20:00:00' }] }),
    badRecord('logs', 1, 'reviewedAt'),
  ],
  [
    'a record past 5 MB',
    backupWith({ cards: [{ ...CARD, userAudioBase64: 'A'.repeat(6e6) }] }),
    { kind: 'recordTooLarge' },
  ],
])('refuses %s and leaves the deck as it was', async (_what, content, problem) => {
  const phone = await newPhone([WATER]);

  await expect(importInto(phone, content)).rejects.toMatchObject({ problem });

  expect(await phone.hanzi()).toEqual(['水']);
});

it.each([
  ['4 GB', 5e9, 'tooLarge'],
  ['the free space', 2000, 'noSpace'],
])('refuses a file past %s without reading it', async (_limit, size, kind) => {
  const { db, services } = await newPhone();
  services.files.freeBytes = () => 1000;

  const staging = stageImport(db, services, { uri: 'never opened', size, release() {} }, () => {});

  await expect(staging).rejects.toMatchObject({ problem: { kind } });
});
