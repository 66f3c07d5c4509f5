import { areInDeck } from '@/features/cards/lib';
import type { DictEntry, Dictionary } from '@/features/dictionary/lib';
import type { Sql } from '@/lib/database';
import type { AiWord } from './tasks';

export type Verified<Word extends AiWord> = {
  word: Word;
  entry: DictEntry | null;
  isInDeck: boolean;
};

/** Models invent Taiwanese, so each word is looked up by its Hanzi and its reading together. */
export async function verifyWords<Word extends AiWord>(
  db: Sql,
  dictionary: Dictionary,
  words: Word[],
): Promise<Verified<Word>[]> {
  const looked = await Promise.all(
    words.map(async (word) => ({
      word,
      entry: await dictionary.entryFor(word.hanzi, word.romanTailo),
    })),
  );
  const inDeck = await areInDeck(
    db,
    looked.map(({ word, entry }) => ({ ...word, dictEntryId: entry?.id ?? null })),
  );
  return looked.map((found, index) => ({ ...found, isInDeck: Boolean(inDeck[index]) }));
}
