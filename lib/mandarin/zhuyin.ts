import { convert } from 'pinyin-pro';
import { pinyinToZhuyin } from 'pinyin-zhuyin';

const TONE_MARKS: Record<string, string> = { 2: 'ˊ', 3: 'ˇ', 4: 'ˋ' };

// Syllables that pinyin-zhuyin doesn't know: 唷, 崖, 嗯, 呣.
const RARE_SYLLABLES: Record<string, string> = { yo: 'ㄧㄛ', yai: 'ㄧㄞ', ng: 'ㄣ', m: 'ㄇ' };

// Spelling is the slowest step of a reading, and Mandarin has only some 1,400 toned syllables.
const spellings = new Map<string, string>();

export function toZhuyin(syllable: string): string {
  const spelling = spellings.get(syllable) ?? spell(syllable);
  spellings.set(syllable, spelling);
  return spelling;
}

function spell(syllable: string): string {
  const numbered = convert(syllable, { format: 'symbolToNum' });
  const letters = numbered.slice(0, -1);
  const tone = numbered.slice(-1);
  // The first tone has no mark, so asking for it gives the bare symbols.
  const symbols = RARE_SYLLABLES[letters] ?? pinyinToZhuyin(`${letters}1`);
  // Taiwan writes the neutral dot first; pinyin-zhuyin would put it last.
  return tone === '0' ? `˙${symbols}` : symbols + (TONE_MARKS[tone] ?? '');
}
