import { toSimplified } from './simplified';
import { ADDED_CHARACTERS, ADDED_WORDS } from './taiwanAdditions';
import notes from './taiwanReadings.json';
import { type Character, wordsAround } from './words';

// Their Simplified forms (扎, 曲) are also other characters, which Taiwan reads as the mainland does.
const TRADITIONAL_ONLY = ['紮', '麴'];

function bySimplified<T>(table: Record<string, T>): Map<string, T> {
  const keyOf = (word: string) => (TRADITIONAL_ONLY.includes(word) ? word : toSimplified(word));
  return new Map(Object.entries(table).map(([word, value]) => [keyOf(word), value]));
}

const makeTables = () => ({
  words: bySimplified<string>({ ...notes.words, ...ADDED_WORDS }),
  hanzi: bySimplified<Record<string, string>>({ ...notes.characters, ...ADDED_CHARACTERS }),
});

let tables: ReturnType<typeof makeTables> | undefined;

/** A word's note comes first. A character's holds only for the mainland reading that it is on. */
export function withTaiwanReadings(characters: readonly Character[]): Character[] {
  tables ??= makeTables();
  const { words, hanzi } = tables;

  return characters.map((character, index) => {
    const { written, simplified, syllable } = character;
    if (!syllable) return character;

    for (const { word, place } of wordsAround(characters, index)) {
      const reading = words.get(word);
      if (reading) return { ...character, syllable: reading.split(' ')[place] };
    }
    const changes = hanzi.get(written) ?? hanzi.get(simplified);
    return { ...character, syllable: changes?.[syllable] ?? syllable };
  });
}
