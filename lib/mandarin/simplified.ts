import { Converter, type ConverterFunction } from 'opencc-js/t2cn';

// Forms in everyday use in Taiwan that OpenCC leaves as they are.
const LEFTOVERS: Record<string, string> = {
  牠: '它',
  姪: '侄',
  瞇: '眯',
  暱: '昵',
  餽: '馈',
  砲: '炮',
  搥: '捶',
  燄: '焰',
  籐: '藤',
  痲: '麻',
};
const LEFTOVER = new RegExp(`[${Object.keys(LEFTOVERS).join('')}]`, 'g');

let convert: ConverterFunction | undefined;

/** Changes characters one for one, and never the wording: 計程車 is 计程车, not 出租车. */
export function toSimplified(text: string): string {
  convert ??= Converter({ from: 'tw', to: 'cn' });
  return convert(text).replace(LEFTOVER, (hanzi) => LEFTOVERS[hanzi] ?? hanzi);
}
