import fc from 'fast-check';
import { cardFieldsSchema, takeOutCard, GRADES } from '@/features/cards/lib';
import {
  backupWith,
  CARD,
  exportFrom,
  importInto,
  LOG,
  SCHEDULE,
  stage,
  wholeDeck,
} from '@/test/backups';
import { newPhone, WATER } from '@/test/phone';
import { startReview } from '@/test/sittings';
import { openDeck } from '.';

const EDITED = {
  ...CARD,
  gloss: 'green tea',
  tags: ['leaf'],
  updatedAt: '2027-02-10T00:00:00.000Z',
};
const REVIEWED = {
  schedules: [{ ...SCHEDULE, intervalDays: 3, reps: 2 }],
  logs: [LOG, { ...LOG, id: 'log-2', reviewedAt: '2027-02-05T00:00:00.000Z' }],
};
const RECORDED = { cards: [{ ...CARD, userAudioBase64: btoa('their voice') }] };

async function phoneWith(backup: string) {
  const phone = await newPhone();
  await importInto(phone, backup);
  return phone;
}

function loseRecordings({ services: { files } }) {
  for (const name of files.recordings.list()) files.recordings.remove(name);
}

const tagsOfCards = async (phone) => (await phone.cards()).map((card) => card.tags);

describe('Merge', () => {
  it.each([
    ['the deck was edited and the file reviewed', { cards: [EDITED] }, REVIEWED],
    ['the deck was reviewed and the file edited', REVIEWED, { cards: [EDITED] }],
  ])('keeps the newer content and the later schedule when %s', async (_when, ours, theirs) => {
    const phone = await phoneWith(backupWith(ours));

    await importInto(phone, backupWith(theirs));

    expect(await wholeDeck(phone)).toMatchObject({
      cards: [{ gloss: 'green tea' }],
      tags: [{ tag: 'leaf' }],
      schedules: [{ intervalDays: 3 }],
      logs: [{ id: 'log-1' }, { id: 'log-2' }],
    });
  });

  it('says what was added, updated and kept', async () => {
    const phone = await phoneWith(backupWith());
    await phone.add([WATER, WATER, WATER]);

    const { counts } = await importInto(
      phone,
      backupWith({ cards: [EDITED, { ...CARD, id: 'b' }, { ...CARD, id: 'c' }] }),
    );

    expect(counts).toEqual({ added: 2, updated: 1, kept: 3 });
  });

  it('changes nothing the second time, not even the recordings folder', async () => {
    const phone = await phoneWith(backupWith(RECORDED));
    const before = [await wholeDeck(phone), phone.services.files.recordings.list()];

    await importInto(phone, backupWith(RECORDED));

    expect([await wholeDeck(phone), phone.services.files.recordings.list()]).toEqual(before);
  });

  it("takes a studied schedule over a new one, whatever a deleted card's logs say", async () => {
    const phone = await phoneWith(backupWith({ logs: REVIEWED.logs, schedules: [] }));

    await importInto(phone, backupWith());

    expect(await phone.schedules()).toMatchObject([{ state: 'review' }]);
  });

  it('brings back a recording whose file was lost', async () => {
    const phone = await phoneWith(backupWith(RECORDED));
    loseRecordings(phone);

    await importInto(phone, backupWith(RECORDED));

    expect((await wholeDeck(phone)).cards).toMatchObject([{ sound: 'their voice' }]);
  });

  it('undoes no edit for the sake of a lost recording', async () => {
    const phone = await phoneWith(backupWith({ cards: [{ ...RECORDED.cards[0], ...EDITED }] }));
    loseRecordings(phone);

    await importInto(phone, backupWith(RECORDED));

    expect(await phone.cards()).toMatchObject([{ gloss: 'green tea' }]);
  });

  it("gives the file's tags the deck's letter case", async () => {
    const phone = await newPhone([{ ...WATER, tags: ['Drink'] }]);

    await importInto(phone, backupWith());

    expect(await tagsOfCards(phone)).toEqual([['Drink'], ['Drink']]);
  });

  it('follows a newer edit to the case of a tag that no other card has', async () => {
    const phone = await phoneWith(backupWith());

    await importInto(phone, backupWith({ cards: [{ ...EDITED, tags: ['Drink'] }] }));

    expect(await tagsOfCards(phone)).toEqual([['Drink']]);
  });

  it('brings no settings into a deck that has cards', async () => {
    expect((await importInto(await newPhone([WATER]), backupWith())).settings).toEqual({});
  });

  it('brings only study settings into an empty deck', async () => {
    expect((await importInto(await newPhone(), backupWith())).settings).toEqual({
      romanization: 'poj',
      newPerDay: 25,
    });
  });
});

describe('Replace all', () => {
  it('says first what it would remove', async () => {
    const phone = await phoneWith(backupWith({ cards: [EDITED], ...REVIEWED }));
    await phone.add([WATER, WATER]);

    expect(await stage(phone, backupWith())).toMatchObject({
      clashCount: 1,
      lossIfReplaced: { removedCards: 2, changedCards: 1, reviews: 1 },
    });
  });

  it("leaves only the file's deck, with its study settings", async () => {
    const phone = await newPhone([WATER]);

    const { settings } = await importInto(phone, backupWith(), 'replace');

    expect(await phone.hanzi()).toEqual(['茶']);
    expect(settings).toEqual({ romanization: 'poj', newPerDay: 25 });
  });
});

/** Reopens the deck so that the nth write to any file or database fails. */
async function failWrite(phone, nth: number) {
  const { databases, databaseCache, files } = phone.services;
  let writes = -Infinity;
  const sabotage = (owner, ...methods) => {
    for (const method of methods) {
      const real = owner[method];
      owner[method] = (...args) => {
        if (++writes === nth) throw new Error('ENOSPC');
        return real(...args);
      };
    }
    return owner;
  };

  sabotage(files.recordings, 'writeBase64');
  sabotage(files.scratch, 'copyIn');
  for (const folder of [databases, databaseCache]) {
    const { connect } = sabotage(folder, 'rename');
    folder.connect = async (name) => sabotage(await connect(name), 'exec', 'run');
  }
  phone.db = (await openDeck(phone.services)).db;
  writes = 0;
}

it.each(['merge', 'replace'])(
  'leaves the old deck whole whichever write of a %s fails',
  async (choice) => {
    let nth = 1;
    for (; ; nth++) {
      const phone = await newPhone([{ ...WATER, recording: 'my voice', tags: ['mine'] }]);
      const before = await wholeDeck(phone);
      await failWrite(phone, nth);

      const [outcome] = await Promise.allSettled([importInto(phone, backupWith(RECORDED), choice)]);
      if (outcome.status === 'fulfilled') break;

      expect(await wholeDeck(phone)).toEqual(before);
      expect(phone.services.files.recordings.list()).toHaveLength(1);
    }
    expect(nth).toBeGreaterThan(15);
  },
);

it('gives a tag one letter case where the file has two', async () => {
  const phone = await phoneWith(
    backupWith({ cards: [CARD, { ...CARD, id: 'b', tags: ['DRINK'] }] }),
  );

  expect(await tagsOfCards(phone)).toEqual([['drink'], ['drink']]);
});

it('carries a note that was pasted with a byte-order mark just as it was saved', async () => {
  const saved = cardFieldsSchema.parse({ ...CARD, notes: 'first line\n\uFEFFsecond line' });

  const phone = await phoneWith(await exportFrom(await newPhone([saved])));

  expect(await phone.cards()).toMatchObject([saved]);
});

it("exports a deleted card's logs", async () => {
  const phone = await phoneWith(backupWith());
  await takeOutCard(phone.db, 'card-1');

  expect(JSON.parse(await exportFrom(phone))).toMatchObject({ cards: [], logs: [LOG] });
});

it('refuses to export past the free space', async () => {
  const phone = await newPhone([WATER]);
  phone.services.files.freeBytes = () => 10;

  await expect(exportFrom(phone)).rejects.toMatchObject({ problem: { kind: 'noSpace' } });
});

it('carries any deck to another phone whole', async () => {
  const text = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 10 })
    .filter((value) => value.trim() !== '');
  const content = fc.record({
    hanzi: text,
    romanTailo: text,
    gloss: text,
    notes: text,
    tags: fc.array(text, { maxLength: 3 }),
  });
  const card = fc
    .tuple(content, fc.option(text))
    .map(([typed, recording]) => ({ ...cardFieldsSchema.parse(typed), recording }));

  await fc.assert(
    fc.asyncProperty(
      fc.array(card),
      fc.array(fc.constantFrom(...GRADES)),
      async (cards, grades) => {
        const [oldPhone, nextPhone] = [await newPhone(cards), await newPhone()];
        await (await startReview(oldPhone)).answer(...grades);

        await importInto(nextPhone, await exportFrom(oldPhone));

        expect(await wholeDeck(nextPhone)).toEqual(await wholeDeck(oldPhone));
      },
    ),
    { seed: 11, numRuns: 25 },
  );
});
