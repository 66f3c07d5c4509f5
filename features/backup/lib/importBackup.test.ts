import {
  backupWith,
  EDITED,
  importInto,
  phoneWith,
  RECORDED,
  REVIEWED,
  stage,
  wholeDeck,
} from '@/test/backups';
import { newPhone, WATER } from '@/test/phone';
import { openDeck } from '.';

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
