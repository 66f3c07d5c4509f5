import type { Example, Word } from './ministry';

// Some words are everyday speech that the ministry's examples seldom need, such as "thank you".
const CORE_WORD_BONUS = 10;

/** "Tsiah-pá--buē?" gives tsiah-pá and buē. */
const wordsIn = (tailo: string) =>
  tailo
    .normalize('NFC')
    .toLowerCase()
    .split(/--|[^\p{L}\p{M}-]/u)
    .filter(Boolean);

/** The most common first, by how many examples use a word's Hanzi and reading. Appendices last. */
export function rankWords(words: Word[], examples: Example[], coreIds: Set<string>): Word[] {
  const examplesWith = new Map<string, Example[]>();
  for (const example of examples) {
    const spoken = wordsIn(example.tailo);
    const spaced = { hanzi: example.hanzi, tailo: ` ${spoken.join(' ')} ` };
    for (const word of new Set(spoken)) {
      if (!examplesWith.has(word)) examplesWith.set(word, []);
      examplesWith.get(word)?.push(spaced);
    }
  }

  function usesOf(word: Word): number {
    const uses = [word.tailo, ...word.otherReadings]
      .map(wordsIn)
      .flatMap((spoken) =>
        (examplesWith.get(spoken[0] ?? '') ?? []).filter(
          ({ hanzi, tailo }) =>
            hanzi.includes(word.hanzi) && tailo.includes(` ${spoken.join(' ')} `),
        ),
      );
    return new Set(uses).size + (coreIds.has(word.id) ? CORE_WORD_BONUS : 0);
  }

  return words
    .map((word) => ({ word, last: Number(word.kind === 'appendix'), uses: usesOf(word) }))
    .sort((a, b) => a.last - b.last || b.uses - a.uses)
    .map(({ word }) => word);
}
