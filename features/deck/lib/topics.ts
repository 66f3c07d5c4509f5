import { addCards, areInDeck, type NewCard } from '@/features/cards/lib';
import { coreGloss, coreWords, type CoreWord, type Topic } from '@/features/dictionary/lib';
import type { Database, Sql } from '@/lib/database';
import type { Services } from '@/lib/device';
import type { LanguageTag } from '@/lib/i18n/languages';

const asCardWord = ({ id, hanzi, tailo }: CoreWord) => ({
  dictEntryId: id,
  hanzi,
  romanTailo: tailo,
});
const inTopic = (topic: Topic) => (word: CoreWord) => word.topic === topic;

async function notInDeck(sql: Sql, words: CoreWord[]): Promise<CoreWord[]> {
  const inDeck = await areInDeck(sql, words.map(asCardWord));
  return words.filter((_, index) => !inDeck[index]);
}

export type TopicProgress = { topic: Topic; words: CoreWord[]; missingCount: number };

export async function readTopics(sql: Sql): Promise<TopicProgress[]> {
  const missing = await notInDeck(sql, coreWords());
  return [...new Set(coreWords().map((word) => word.topic))].map((topic) => ({
    topic,
    words: coreWords().filter(inTopic(topic)),
    missingCount: missing.filter(inTopic(topic)).length,
  }));
}

/** Adds the topic's words that the deck lacks, and gives the new cards. */
export async function addTopic(
  db: Database,
  services: Services,
  { topic, tag, lang }: { topic: Topic; tag: string; lang: LanguageTag },
) {
  const missing = await notInDeck(db, coreWords().filter(inTopic(topic)));
  const cards = missing.map((word): NewCard => ({
    ...asCardWord(word),
    gloss: coreGloss(word.id, lang)?.text ?? '',
    glossLang: lang,
    glossFromDictionary: true,
    notes: '',
    tags: [tag],
    userAudioPath: null,
    source: 'dictionary',
  }));
  return addCards(db, services, cards);
}
