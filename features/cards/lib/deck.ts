import type { Database, Sql } from '@/lib/database';
import type { Services } from '@/lib/device';
import { toneKey } from '@/lib/romanization';
import * as cardTable from './cardTable';
import { firstSchedule, type StoredSchedule } from './schedule';
import * as scheduleTable from './scheduleTable';
import type { Card } from './schemas';
import * as tagTable from './tagTable';

export type ScheduledCard = { card: Card; schedule: StoredSchedule };
export type NewCard = Omit<Card, 'id' | 'createdAt' | 'updatedAt'>;
type Word = Omit<cardTable.CardWord, 'id'>;

/** A tag that other cards have already keeps the letter case that they gave it. */
async function writeCards(sql: Sql, cards: Card[]) {
  const ids = cards.map((card) => card.id);
  await tagTable.remove(sql, ids);

  const spellings = new Map<string, string | undefined>();
  for (const tag of new Set(cards.flatMap((card) => card.tags))) {
    spellings.set(tag, await tagTable.spellingOf(sql, tag));
  }
  const respelt = cards.map((card) => ({
    ...card,
    tags: card.tags.map((tag) => spellings.get(tag) ?? tag),
  }));

  await cardTable.put(sql, respelt);
  await tagTable.add(sql, respelt);
}

/** Adds all of the cards or none. They are dated a millisecond apart, which keeps their order. */
export async function addCards(db: Database, services: Services, newCards: NewCard[]) {
  const start = services.clock.now().getTime() - newCards.length + 1;
  const cards = newCards.map((card, index): Card => {
    const createdAt = new Date(start + index).toISOString();
    return { ...card, id: services.system.newId(), createdAt, updatedAt: createdAt };
  });
  await db.transaction(async (sql) => {
    await writeCards(sql, cards);
    await scheduleTable.put(sql, cards.map(firstSchedule));
  });
  return cards;
}

export const updateCard = (db: Database, card: Card) =>
  db.transaction((sql) => writeCards(sql, [card]));

export async function readScheduledCard(sql: Sql, id: string): Promise<ScheduledCard | null> {
  const card = await cardTable.get(sql, id);
  const schedule = await scheduleTable.get(sql, id);
  return card && schedule ? { card, schedule } : null;
}

/** Gives what `putBackCard` needs. The card's logs and its recording's file stay. */
export const deleteCard = (db: Database, id: string) =>
  db.transaction(async (sql) => {
    const deleted = await readScheduledCard(sql, id);
    await tagTable.remove(sql, [id]);
    await scheduleTable.remove(sql, id);
    await cardTable.remove(sql, id);
    return deleted;
  });

export const putBackCard = (db: Database, { card, schedule }: ScheduledCard) =>
  db.transaction(async (sql) => {
    await writeCards(sql, [card]);
    await scheduleTable.put(sql, [schedule]);
  });

const isSameWord = (a: Word, b: Word) =>
  (a.dictEntryId !== null && a.dictEntryId === b.dictEntryId) ||
  (a.hanzi === b.hanzi && toneKey(a.romanTailo) === toneKey(b.romanTailo));

/** For each word, the ids of the cards that have its entry, or its Hanzi and reading. */
export async function cardIdsFor(sql: Sql, words: Word[]): Promise<string[][]> {
  const candidates = await cardTable.withHanziOrEntry(
    sql,
    words.map((word) => word.hanzi),
    words.flatMap((word) => word.dictEntryId ?? []),
  );
  return words.map((word) =>
    candidates.filter((card) => isSameWord(card, word)).map(({ id }) => id),
  );
}
