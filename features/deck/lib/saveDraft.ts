import { newRecordingName } from '@/features/audio/lib';
import { addCards, rewriteCards, type Card, type CardFields } from '@/features/cards/lib';
import type { Dictionary } from '@/features/dictionary/lib';
import type { Database } from '@/lib/database';
import type { Services } from '@/lib/device';
import type { LanguageTag } from '@/lib/i18n/languages';
import { toneKey } from '@/lib/romanization';
import type { Draft } from './draft';

/** The entry that has this Hanzi and reading. A card edited into another word loses its old one. */
export async function entryIdFor(
  { hanzi, romanTailo, link }: Pick<Draft, 'hanzi' | 'romanTailo' | 'link'>,
  dictionary: Dictionary,
) {
  if (link?.hanzi === hanzi.trim() && toneKey(link.tailo) === toneKey(romanTailo)) return link.id;
  // A card is saved even when the dictionary can't be read.
  const entry = await dictionary.entryFor(hanzi, romanTailo).catch(() => null);
  return entry?.id ?? null;
}

function glossOrigin({ gloss, givenGloss }: Draft, entryId: string | null, lang: LanguageTag) {
  if (givenGloss?.text !== gloss.trim()) return { glossLang: lang, glossFromDictionary: false };
  const glossFromDictionary = entryId !== null && givenGloss.entryId === entryId;
  return { glossLang: givenGloss.lang, glossFromDictionary };
}

async function keepTake(services: Services, uri: string): Promise<string> {
  const name = newRecordingName(services);
  await services.files.recordings.copyIn(uri, name);
  return name;
}

type Edit = { draft: Draft; content: CardFields; original: Card | null; hasChanges: boolean };

export async function saveDraft(
  {
    db,
    services,
    dictionary,
    lang,
  }: { db: Database; services: Services; dictionary: Dictionary; lang: LanguageTag },
  { draft, content, original, hasChanges }: Edit,
) {
  const dictEntryId = await entryIdFor(draft, dictionary);
  // An unchanged card keeps its date, so that it never beats a real edit in a merge.
  if (original && !hasChanges && original.dictEntryId === dictEntryId) return;
  const userAudioPath = draft.takeUri
    ? await keepTake(services, draft.takeUri)
    : draft.userAudioPath;
  const fields = {
    ...content,
    ...glossOrigin(draft, dictEntryId, lang),
    dictEntryId,
    userAudioPath,
  };

  if (original) {
    // An edit is newer than what it replaces, even if that was dated by a clock running fast.
    const time = Math.max(services.clock.now().getTime(), Date.parse(original.updatedAt) + 1);
    const edited = { ...original, ...fields, updatedAt: new Date(time).toISOString() };
    await db.transaction((sql) => rewriteCards(sql, [edited]));
  } else {
    await addCards(db, services, [{ ...fields, source: draft.source }]);
  }
}
