import {
  addCards,
  firstSchedule,
  logTable,
  scheduleTable,
  type Card,
  type Grade,
  type NewCard,
  type ReviewLog,
  type StoredSchedule,
} from '@/features/cards/lib';
import { coreGloss, coreWords, type Topic } from '@/features/dictionary/lib';
import { localDay, startOfDayAfter } from '@/lib/calendar';
import type { Database } from '@/lib/database';
import type { Services } from '@/lib/device';

const GRADE_MIX: Grade[] = [
  'good',
  'good',
  'again',
  'good',
  'easy',
  'good',
  'hard',
  'good',
  'good',
  'easy',
  'good',
];

export const coreWordCards = (tagOf: (topic: Topic) => string): NewCard[] =>
  coreWords().map(({ id, hanzi, tailo, topic }) => ({
    hanzi,
    romanTailo: tailo,
    gloss: coreGloss(id, 'en')?.text ?? '',
    glossLang: 'en',
    glossFromDictionary: true,
    notes: '',
    tags: [tagOf(topic)],
    dictEntryId: id,
    userAudioPath: null,
    source: 'dictionary',
  }));

/** Adds cards with a made-up past: a tenth are new, and a quarter of the rest are due. */
export async function addSampleDeck(
  db: Database,
  services: Services,
  newCards: NewCard[],
  history: { logs: number; days: number },
) {
  const now = services.clock.now();
  const cards = await addCards(db, services, newCards);
  const studied = cards.slice(0, Math.round(cards.length * 0.9));
  const pastDays = Array.from({ length: history.days }, (_, index) => {
    const time = startOfDayAfter(now, index - history.days);
    return { reviewedAt: time.toISOString(), localDay: localDay(time) };
  });

  const scheduleOf = (card: Card, index: number): StoredSchedule => ({
    ...firstSchedule(card),
    state: 'review',
    intervalDays: 1 + (index % 20),
    reps: 3,
    dueAt: startOfDayAfter(now, ((index * 7) % 20) - 4).toISOString(),
  });

  await db.transaction(async (sql) => {
    await scheduleTable.put(sql, studied.map(scheduleOf));
    let written = 0;
    for (const [index, day] of pastDays.entries()) {
      // Each day has a few more reviews than the one before.
      const upTo = Math.round(history.logs * ((index + 1) / history.days) ** 1.5);
      const logs: ReviewLog[] = [];
      for (; written < upTo; written++) {
        logs.push({
          ...day,
          id: services.system.newId(),
          cardId: studied[written % studied.length]?.id ?? '',
          grade: GRADE_MIX[written % GRADE_MIX.length] ?? 'good',
          prevInterval: 1,
          newInterval: 3,
          drill: false,
          wasNew: false,
        });
      }
      await logTable.add(sql, logs);
    }
  });
}
