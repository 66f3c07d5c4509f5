import type { Syllable } from './syllable';

const TAILO_MARKS: Record<number, string> = {
  2: '\u0301',
  3: '\u0300',
  5: '\u0302',
  6: '\u030c',
  7: '\u0304',
  8: '\u030d',
  9: '\u030b',
};
const POJ_MARKS: Record<number, string> = { ...TAILO_MARKS, 9: '\u0306' };

// The first pattern that matches a final ends on the letter that carries the tone mark.
const TAILO_CARRIERS = [/a/, /ere/, /[eo]/, /[iu]+/, /[mn]/];
const POJ_CARRIERS = [/^o(?=[ae](nn)?$)/, /a/, /ere/, /e/, /o/, /u/, /i/, /[mn]/];

function withMark(final: string, carriers: RegExp[], mark = ''): string {
  const carrier = carriers.find((pattern) => pattern.test(final));
  return carrier ? final.replace(carrier, (letters) => letters + mark) : final;
}

function withCapitals(text: string, capitals: Syllable['capitals']): string {
  if (capitals === 'all') return text.toUpperCase();
  return capitals === 'first' ? text.charAt(0).toUpperCase() + text.slice(1) : text;
}

export function spellTailo({ initial, final, tone, capitals }: Syllable): string {
  return withCapitals(initial + withMark(final, TAILO_CARRIERS, TAILO_MARKS[tone]), capitals);
}

export function spellPoj({ initial, final, tone, capitals }: Syllable): string {
  const letters = final.replace(/^u([ae])/, 'o$1').replace(/^i(ng|k)$/, 'e$1');
  const marked = withMark(letters, POJ_CARRIERS, POJ_MARKS[tone])
    .replace(/(o[\u0300-\u030d]?)o/, '$1\u0358')
    .replace('nn', 'ⁿ');
  return withCapitals(initial.replace('ts', 'ch') + marked, capitals);
}
