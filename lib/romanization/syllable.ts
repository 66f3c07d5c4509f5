/** One syllable, with its initial and final spelt in lower-case Tâi-lô. */
export type Syllable = {
  initial: string;
  final: string;
  /** 1 to 9. Tones 1 and 4 carry no mark. */
  tone: number;
  capitals: 'none' | 'first' | 'all';
};

const INITIALS = ['', ...'p ph b m t th n l k kh g ng h ts tsh s j'.split(' ')];

const FINALS = new Set(
  `a ah ann annh am ap an at ang ak ai aih ainn ainnh au auh aunn aunnh
   e eh enn ennh ee eeh er erh ere ereh erm
   i ih inn innh im ip in it ing ik ir irh irm irp irn irt irng irk irinn
   ia iah iann iannh iam iap ian iat iang iak iau iauh iaunn iaunnh
   io ioh ionn ioo iooh iong iok iu iuh iunn iunnh
   o oh onn onnh oo ooh om op ong ok
   u uh un ut ua uah uann uannh uan uat uang uak uai uaih uainn uainnh
   ue ueh uenn uennh ui uih uinn uinnh
   m mh ng ngh`.split(/\s+/),
);

const TONE_OF_MARK: Record<string, number> = {
  '\u0301': 2,
  '\u0300': 3,
  '\u0302': 5,
  '\u030c': 6,
  '\u0304': 7,
  '\u030d': 8,
  '\u030b': 9,
  '\u0306': 9,
};

export const TONE_SIGNS = /[\u0300\u0301\u0302\u0304\u0306\u030b\u030c\u030d1-9]/g;

/** Spells out the signs that POJ has beyond ASCII, in each way that people type them. */
export function spellOutSigns(toneless: string): string {
  return toneless
    .replace(/ı/g, 'i')
    .replace(/(o)[\u0358·]/gi, '$1o')
    .replace(/[ⁿᴺ]|(?<=[a-z])N/g, 'nn');
}

/** Rewrites lower-case POJ letters as Tâi-lô. Tâi-lô passes through unchanged. */
export function respell(letters: string): string {
  return letters
    .replace(/ch/g, 'ts')
    .replace(/ou/g, 'oo')
    .replace(/(?<!o)o([ae])/g, 'u$1')
    .replace(/e(ng|k)/g, 'i$1')
    .replace(/hnn/g, 'nnh')
    .replace(/oonn/g, 'onn');
}

function capitalsOf(toneless: string): Syllable['capitals'] | null {
  const letters = toneless.replace(/[^a-zA-Zı]/g, '').replace(/(?<=[a-zı])N/, '');
  if (/^[a-zı]+$/.test(letters)) return 'none';
  if (/^[A-Z][a-zı]*$/.test(letters)) return 'first';
  return /^[A-Z]+$/.test(letters) ? 'all' : null;
}

function toneOf(sign: string | undefined, final: string): number | null {
  const endsInStop = /[ptkh]$/.test(final);
  if (sign === undefined) return endsInStop ? 4 : 1;
  // Only a syllable that ends in a stop has tone 4 or 8, so "A4" is a paper size.
  if (!endsInStop && (sign === '4' || sign === '8')) return null;
  return TONE_OF_MARK[sign] ?? Number(sign);
}

/** Reads one decomposed syllable of either system. Gives null for anything else. */
export function parseSyllable(text: string): Syllable | null {
  const signs = text.match(TONE_SIGNS) ?? [];
  const toneless = text.replace(TONE_SIGNS, '');
  const capitals = capitalsOf(toneless);
  if (signs.length > 1 || !capitals) return null;

  const letters = respell(spellOutSigns(toneless).toLowerCase());
  const initial = INITIALS.find(
    (candidate) => letters.startsWith(candidate) && FINALS.has(letters.slice(candidate.length)),
  );
  if (initial === undefined) return null;

  const final = letters.slice(initial.length);
  const tone = toneOf(signs[0], final);
  return tone ? { initial, final, tone, capitals } : null;
}
