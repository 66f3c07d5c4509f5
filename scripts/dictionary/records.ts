import { cardFieldsSchema } from '@/features/cards/lib';
import { coreGloss, coreWords, type Clip, type DictRecord } from '@/features/dictionary/lib';
import { toSimplified } from '@/lib/mandarin';
import { searchKeys, tailoKey, toneKey, toPoj } from '@/lib/romanization';
import { fold, foldWord, glossPieces } from '@/lib/text';
import { englishGloss, ministryGloss } from './glosses';
import type { Word } from './ministry';

const unique = (terms: string[]) => [...new Set(terms)].filter(Boolean);
const inBothScripts = (text: string) => [text, toSimplified(text)];

const withoutNeutralTone = (reading: string) => reading.replaceAll('--', '-');

export function toRecord(word: Word, written: Map<string, string>, clip?: Clip): DictRecord {
  const { id, hanzi, tailo, otherReadings, register, senses } = word;
  const readings = [tailo, ...otherReadings];
  const english = englishGloss(word, written);
  const definition = ministryGloss(word);
  const core = coreGloss(id, 'zh-Hant');
  const mandarinGloss = core?.text ?? definition;
  const simplifiedGloss = coreGloss(id, 'zh-Hans')?.text ?? toSimplified(definition);
  const mandarin = unique([mandarinGloss, simplifiedGloss, ...inBothScripts(definition)]);

  return {
    id,
    hanzi,
    tailo,
    poj: toPoj(tailo),
    mandarinGloss,
    simplifiedGloss,
    englishGloss: english,
    audioFile: clip ? `${id}.mp3` : '',
    clip,
    register,
    otherReadings,
    senses,
    isAppendix: word.kind === 'appendix',
    search: {
      spellings: unique([hanzi, ...word.otherSpellings].flatMap(inBothScripts).map(foldWord)),
      tones: unique([...readings, ...readings.map(withoutNeutralTone)].map(toneKey)),
      readings: unique(readings.map(tailoKey)),
      keys: unique(readings.flatMap(searchKeys)),
      meanings: unique([...mandarin, english].flatMap(glossPieces)),
      coreMeanings: core
        ? unique([mandarinGloss, simplifiedGloss, english].flatMap(glossPieces))
        : [],
      mandarin: fold(mandarin.join(' ')),
      english: fold(english),
    },
  };
}

export function assertMakesCards(record: DictRecord) {
  for (const gloss of [record.mandarinGloss, record.englishGloss || record.simplifiedGloss]) {
    const content = { hanzi: record.hanzi, romanTailo: record.tailo, gloss, notes: '', tags: [] };
    const field = cardFieldsSchema.safeParse(content).error?.issues[0]?.path.join('.');
    if (field) throw new Error(`Entry ${record.id} makes no valid card: see its ${field}.`);
  }
}

/** Our own core words, for when the ministry's files are not to be had. */
export function coreOnlyWords(): Word[] {
  return coreWords().map(({ id, hanzi, tailo }) => ({
    id,
    hanzi,
    tailo,
    kind: 'main',
    otherReadings: [],
    otherSpellings: [],
    senses: [],
    recording: '',
  }));
}
