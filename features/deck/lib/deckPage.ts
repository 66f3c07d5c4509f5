import { cardTable, type DeckOrder } from '@/features/cards/lib';
import type { Sql } from '@/lib/database';

const PAGE_SIZE = 50;

export async function readDeckPage(sql: Sql, order: DeckOrder, tag: string | null, offset: number) {
  const cards = await cardTable.page(sql, { order, tag, offset, limit: PAGE_SIZE });
  return { cards, nextOffset: cards.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}
