import type { Database, Sql } from '@/lib/database';
import type { Services } from '@/lib/device';
import { toneKey } from '@/lib/romanization';
import * as cardTable from './cardTable';
import type { Word } from './cardTable';
import { firstSchedule, type StoredSchedule } from './schedule';
import * as scheduleTable from './scheduleTable';
import type { Card } from './schemas';
import { tagKey, uniqueTags } from './tags';
import * as tagTable from './tagTable';
import * as termTable from './termTable';

export type ScheduledCard = { card: Card; schedule: StoredSchedule };
export type NewCard = Omit<Card, 'id' | 'createdAt' | 'updatedAt'>;

async function removeContent(sql: Sql, cardId: string) {
  await tagTable.remove(sql, cardId);
  await termTable.remove(sql, cardId);
  await cardTable.remove(sql, cardId);
}

/** Writes cards with their tags and search terms. A known tag keeps the deck's letter case. */
export async function writeCards(sql: Sql, cards: Card[]) {
  const spellings = new Map<string, string>();
  for (const tag of uniqueTags(cards.flatMap((card) => card.tags))) {
    spellings.set(tagKey(tag), (await tagTable.spellingOf(sql, tag)) ?? tag);
  }
  const respelt = cards.map((card) => ({
    ...card,
    tags: card.tags.map((tag) => spellings.get(tagKey(tag)) ?? tag),
  }));

  await cardTable.add(sql, respelt);
  await tagTable.add(sql, respelt);
  await termTable.add(sql, respelt);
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

/** Replaces the content of cards that are in the deck. Call it in a transaction. */
export async function rewriteCards(sql: Sql, cards: Card[]) {
  for (const card of cards) await removeContent(sql, card.id);
  await writeCards(sql, cards);
}

export async function readScheduledCard(sql: Sql, id: string): Promise<ScheduledCard | null> {
  const card = await cardTable.get(sql, id);
  const schedule = await scheduleTable.get(sql, id);
  return card && schedule ? { card, schedule } : null;
}

/** Gives what `putBackCard` needs. The card's logs and its recording's file stay. */
export const takeOutCard = (db: Database, id: string) =>
  db.transaction(async (sql) => {
    const deleted = await readScheduledCard(sql, id);
    await scheduleTable.remove(sql, id);
    await removeContent(sql, id);
    return deleted;
  });

export const putBackCard = (db: Database, { card, schedule }: ScheduledCard) =>
  db.transaction(async (sql) => {
    await writeCards(sql, [card]);
    await scheduleTable.put(sql, [schedule]);
  });

/** Two words are one if they share any of these. */
const namesOf = (word: Word) =>
  [`${word.hanzi} ${toneKey(word.romanTailo)}`, word.dictEntryId ?? []].flat();

/** For each word, whether a card other than `exceptId` has its entry, or its Hanzi and reading. */
export async function areInDeck(sql: Sql, words: Word[], exceptId = ''): Promise<boolean[]> {
  const cards = await cardTable.withHanziOrEntry(
    sql,
    words.map((word) => word.hanzi),
    words.flatMap((word) => word.dictEntryId ?? []),
    exceptId,
  );
  const known = new Set(cards.flatMap(namesOf));
  return words.map((word) => namesOf(word).some((name) => known.has(name)));
}
