import type { EditorParams } from '@/features/cards';
import {
  cardFieldsSchema,
  cardTable,
  uniqueTags,
  type Card,
  type CardFields,
} from '@/features/cards/lib';
import {
  entryGloss,
  shownGloss,
  type DictEntry,
  type Dictionary,
  type Gloss,
} from '@/features/dictionary/lib';
import type { Sql } from '@/lib/database';
import type { LanguageTag } from '@/lib/i18n/languages';

/** The editor's fields, exactly as they were typed. */
export type Draft = CardFields & {
  /** A tag that is typed but not yet added. */
  tagText: string;
  /** The entry that the card is known to be, for as long as its word stays this one. */
  link: Pick<DictEntry, 'id' | 'hanzi' | 'tailo'> | null;
  /** The gloss as the editor filled it in, and its entry if it is the dictionary's. */
  givenGloss: (Gloss & { entryId: string | null }) | null;
  userAudioPath: string | null;
  /** A new recording. It replaces the old one only on Save. */
  takeUri: string | null;
  source: Card['source'];
};

export type DraftSources = {
  db: Sql;
  dictionary: Dictionary;
  lang: LanguageTag;
  /** Writes Tâi-lô in the learner's system. */
  spell(tailo: string): string;
};

const EMPTY: Draft = {
  hanzi: '',
  romanTailo: '',
  gloss: '',
  notes: '',
  tags: [],
  tagText: '',
  link: null,
  givenGloss: null,
  userAudioPath: null,
  takeUri: null,
  source: 'manual',
};

export function withEntryGloss(draft: Draft, entry: DictEntry, lang: LanguageTag): Draft {
  const gloss = entryGloss(entry, lang);
  return { ...draft, gloss: gloss.text, givenGloss: { ...gloss, entryId: entry.id } };
}

/** Fills in an entry. A typed gloss stays, and one in another language is only offered. */
export function withEntry(
  draft: Draft,
  entry: DictEntry,
  { lang, spell }: Pick<DraftSources, 'lang' | 'spell'>,
): Draft {
  const { id, hanzi, tailo } = entry;
  const source = draft.source === 'manual' ? 'dictionary' : draft.source;
  const linked: Draft = {
    ...draft,
    hanzi,
    romanTailo: spell(tailo),
    link: { id, hanzi, tailo },
    source,
  };

  const isFromDictionary =
    Boolean(draft.givenGloss?.entryId) && draft.gloss === draft.givenGloss?.text;
  if (draft.gloss.trim() !== '' && !isFromDictionary) return linked;
  if (entryGloss(entry, lang).lang === lang) return withEntryGloss(linked, entry, lang);
  return { ...linked, gloss: '', givenGloss: null };
}

export function withTypedTags(draft: Draft): Draft {
  return {
    ...draft,
    tags: uniqueTags([...draft.tags, ...draft.tagText.split(/[,，、،]/)]),
    tagText: '',
  };
}

async function draftOfCard(card: Card, { dictionary, lang, spell }: DraftSources): Promise<Draft> {
  const { hanzi, romanTailo, notes, tags, dictEntryId, userAudioPath, source } = card;
  const glossEntryId = card.glossFromDictionary ? dictEntryId : null;
  const entry = glossEntryId ? await dictionary.entry(glossEntryId).catch(() => null) : null;
  const gloss = shownGloss(card, entry, lang);
  return {
    ...EMPTY,
    hanzi,
    romanTailo: spell(romanTailo),
    gloss: gloss.text,
    notes,
    tags,
    link: dictEntryId ? { id: dictEntryId, hanzi, tailo: romanTailo } : null,
    givenGloss: { ...gloss, entryId: glossEntryId },
    userAudioPath,
    source,
  };
}

/** `original` is the card being edited, or null for a new one. */
export async function loadDraft(params: EditorParams, sources: DraftSources) {
  const original = params.id ? await cardTable.get(sources.db, params.id) : null;
  if (original) return { original, draft: await draftOfCard(original, sources) };

  const { hanzi = '', romanTailo = '', gloss = '', notes = '' } = params;
  const source = params.source === 'ai' ? 'ai' : 'manual';
  const typed: Draft = { ...EMPTY, hanzi, romanTailo, gloss, notes, source };
  const entry = params.entryId ? await sources.dictionary.entry(params.entryId) : null;
  return { original, draft: entry ? withEntry(typed, entry, sources) : typed };
}

export type DraftErrors = Partial<Record<keyof CardFields, 'required' | 'tooLong'>>;

export function checkDraft(draft: Draft): { content?: CardFields; errors: DraftErrors } {
  const { data, error } = cardFieldsSchema.safeParse(withTypedTags(draft));
  const problems = (error?.issues ?? []).map((issue) => [
    issue.path[0],
    issue.code === 'too_small' ? 'required' : 'tooLong',
  ]);
  return { content: data, errors: Object.fromEntries(problems) };
}
