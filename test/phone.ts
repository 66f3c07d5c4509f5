import fs from 'node:fs';
import { createFakeAi } from '@/dev/fakeAi';
import { openDeck } from '@/features/backup/lib';
import { addCards, cardTable, firstSchedule, logTable, scheduleTable } from '@/features/cards/lib';
import { nodeServices } from '@/scripts/nodeServices';
import { newFile, newFolder } from './folders';
import { smallDictionaryFolder } from './smallDictionary';

/** A time on the learner's own clock, such as '2027-03-01 22:00'. */
export const at = (time: string) => new Date(time.replace(' ', 'T'));
export const MORNING = '2027-03-01 09:00';

export const WATER = { hanzi: '水', romanTailo: 'tsuí', gloss: 'water' };
export const HOUSE = { hanzi: '厝', romanTailo: 'tshù', gloss: 'house', dictEntryId: 'd5790' };
export const HELLO = { hanzi: '你好', romanTailo: 'lí hó', gloss: 'hello' };

/** The schedule of a card in review. */
export const dueAt = (time: string, intervalDays = 10) => ({
  state: 'review',
  intervalDays,
  reps: 3,
  dueAt: at(time).toISOString(),
});

export const numberedCards = (count: number, more = {}) =>
  Array.from({ length: count }, (_, index) => ({
    hanzi: `字${index + 1}`,
    gloss: `meaning ${index + 1}`,
    ...more,
  }));

const contentOf = (uri: string) => fs.readFileSync(uri, 'utf8');

export function pickedFile(content: string | Uint8Array) {
  const uri = newFile(content);
  return { uri, size: fs.statSync(uri).size, release: jest.fn() };
}

function fakeMicrophone() {
  let takes = 0;
  return {
    requestAccess: async () => true,
    async record(maxSeconds: number) {
      let finish;
      const uri = newFile(`take ${++takes}`);
      const finished = new Promise((resolve) => (finish = () => resolve(uri)));
      setTimeout(finish, maxSeconds * 1000);
      return { finished, stop: async () => finish() };
    },
  };
}

async function rowsOf(table, db) {
  const rows = [];
  await table.scan(db, async (batch) => void rows.push(...batch));
  return rows;
}

/** A phone with real SQLite and real files, and a connection of the test's own to its deck. */
export async function newPhone(firstCards = []) {
  let time = at(MORNING).getTime();
  const played: string[] = [];
  const shared: string[] = [];
  const fakeAi = createFakeAi({ delayMs: 100 });

  const services = nodeServices(newFolder(), smallDictionaryFolder());
  services.clock.now = () => new Date(time);
  services.speaker.play = async (uri) => void played.push(contentOf(uri));
  services.documents.share = async (uri) => void shared.push(contentOf(uri));
  services.microphone = fakeMicrophone();
  services.ai = jest.fn(fakeAi.ask);
  const { db } = await openDeck(services);

  /** A card may have a `schedule`, and a `recording` whose text stands for its sound. */
  async function add(cards) {
    const newCards = cards.map(({ schedule, recording, ...fields }) => {
      const userAudioPath = recording ? `${services.system.newId()}.m4a` : null;
      if (recording) services.files.recordings.appendText(userAudioPath, recording);
      return {
        romanTailo: '',
        notes: '',
        tags: [],
        dictEntryId: null,
        userAudioPath,
        source: 'manual',
        ...fields,
      };
    });
    const added = await addCards(db, services, newCards);
    await scheduleTable.put(
      db,
      added.map((card, index) => ({ ...firstSchedule(card), ...cards[index].schedule })),
    );
    return added;
  }
  await add(firstCards);

  return {
    services,
    db,
    fakeAi,
    played,
    shared,
    add,
    setTime: (next: string) => void (time = at(next).getTime()),
    pass: (ms: number) => void (time += ms),
    failWritesTo: (table: string) =>
      db.exec(
        `CREATE TRIGGER full BEFORE INSERT ON ${table} BEGIN SELECT raise(ABORT, 'Full.'); END`,
      ),
    cards: () => rowsOf(cardTable, db),
    schedules: () => rowsOf(scheduleTable, db),
    logs: () => rowsOf(logTable, db),
    hanzi: async () => (await rowsOf(cardTable, db)).map((card) => card.hanzi),
    recording: (name: string) => contentOf(services.files.recordings.uri(name)),
    willPick(content: string) {
      services.documents.pick = async () => pickedFile(content);
    },
  };
}
