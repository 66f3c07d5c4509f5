import type { Gloss } from '@/features/dictionary/lib';
import { toSimplified } from '@/lib/mandarin';
import { characterCount, hasHanzi } from '@/lib/text';

const BLANK = '＿';

/** Hides the headword where a longer gloss would give it away: 水果、果子 for 果子. */
export function maskHeadword(gloss: Gloss, hanzi: string): Gloss {
  const headword = gloss.lang === 'zh-Hans' ? toSimplified(hanzi) : hanzi;
  const literal = headword.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  const text = hasHanzi(headword)
    ? gloss.text.replaceAll(headword, BLANK.repeat(characterCount(headword)))
    : gloss.text.replace(new RegExp(`(?<!\\p{L})${literal}(?!\\p{L})`, 'giu'), BLANK);

  const stillSaysSomething = /[\p{L}\p{N}]/u.test(text);
  return stillSaysSomething ? { ...gloss, text } : gloss;
}
