import { exportBackup, stageImport } from '@/features/backup/lib';
import { defaultPreferences } from '@/features/preferences/lib/preferences';
import { newPhone, pickedFile } from './phone';

export const CARD = {
  id: 'card-1',
  hanzi: '茶',
  romanTailo: 'tê',
  gloss: 'tea',
  notes: '',
  tags: ['drink'],
  dictEntryId: null,
  userAudioPath: null,
  createdAt: '2027-02-01T01:00:00.000Z',
  updatedAt: '2027-02-01T01:00:00.000Z',
  source: 'manual',
};
export const SCHEDULE = {
  cardId: 'card-1',
  state: 'review',
  ease: 2.5,
  intervalDays: 1,
  dueAt: '2027-02-03T16:00:00.000Z',
  reps: 1,
  lapses: 0,
  failedToday: false,
};
export const LOG = {
  id: 'log-1',
  cardId: 'card-1',
  grade: 'good',
  reviewedAt: '2027-02-02T20:00:00.000Z',
  prevInterval: 0,
  newInterval: 1,
  drill: false,
};

export const EDITED = {
  ...CARD,
  gloss: 'green tea',
  tags: ['leaf'],
  updatedAt: '2027-02-10T00:00:00.000Z',
};
export const REVIEWED = {
  schedules: [{ ...SCHEDULE, intervalDays: 3, reps: 2 }],
  logs: [LOG, { ...LOG, id: 'log-2', reviewedAt: '2027-02-05T00:00:00.000Z' }],
};
export const RECORDED = { cards: [{ ...CARD, userAudioBase64: btoa('their voice') }] };

/** A backup with none of our optional fields. */
export const backupWith = (changes = {}) =>
  JSON.stringify(
    {
      version: 1,
      exportedAt: '2027-02-04T00:00:00.000Z',
      settings: {
        nativeLang: 'ja',
        readingAid: 'pinyin',
        romanization: 'poj',
        newPerDay: 25,
        aiConsent: { dictionary: true, teacher: true, generate: true },
        onboarded: true,
      },
      cards: [CARD],
      schedules: [SCHEDULE],
      logs: [LOG],
      ...changes,
    },
    null,
    2,
  );

export const stage = (phone, content) =>
  stageImport(phone.db, phone.services, pickedFile(content), () => {});

export const importInto = async (phone, content, choice = 'merge') =>
  (await stage(phone, content)).apply(choice);

export async function phoneWith(backup: string) {
  const phone = await newPhone();
  await importInto(phone, backup);
  return phone;
}

export async function exportFrom({ db, services }) {
  return services.files.readText(
    await exportBackup(db, services, defaultPreferences(['en']), () => {}),
  );
}

const sortedBy = (rows, key) => rows.sort((a, b) => a[key].localeCompare(b[key]));

/** All of a deck, with each recording's sound in place of its file name. */
export async function wholeDeck(phone) {
  const cards = sortedBy(await phone.cards(), 'id');
  return {
    cards: cards.map(({ userAudioPath, ...card }) => ({
      ...card,
      sound: userAudioPath && phone.recording(userAudioPath),
    })),
    schedules: sortedBy(await phone.schedules(), 'cardId'),
    logs: sortedBy(await phone.logs(), 'id'),
    tags: await phone.db.all('SELECT * FROM card_tags'),
    terms: await phone.db.all('SELECT * FROM card_terms'),
  };
}
