import fs from 'node:fs';
import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';
import type { DictEntry } from '@/features/dictionary/lib';
import { hasHanzi } from '@/lib/text';

const HANZI_FONT =
  require.resolve('@expo-google-fonts/noto-sans-tc/500Medium/NotoSansTC_500Medium.ttf');
const LATIN_FONT = require.resolve('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf');
const RARE_SOURCE =
  require.resolve('@fontsource/lxgw-wenkai/files/lxgw-wenkai-latin-700-normal.woff');

function lackedBy(fontBytes: Buffer, characters: string[]): string[] {
  const font = create(fontBytes) as Font;
  return characters.filter(
    (character) => !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

/** Cuts a font of the Hanzi that the main font lacks. Fails if any Hanzi or mark has no glyph. */
export async function makeRareHanziFont(entries: DictEntry[]) {
  const charactersOf = (texts: (entry: DictEntry) => string[]) => [
    ...new Set(entries.flatMap(texts).join('')),
  ];
  const hanzi = charactersOf((entry) => [entry.hanzi, entry.mandarinGloss, ...entry.senses]);
  const letters = charactersOf((entry) => [entry.tailo, entry.poj, ...entry.otherReadings]).filter(
    (character) => /[\p{Script=Latin}\p{M}]/u.test(character),
  );

  const rare = lackedBy(fs.readFileSync(HANZI_FONT), hanzi.filter(hasHanzi));
  const font = await subsetFont(fs.readFileSync(RARE_SOURCE), rare.join(''), {
    targetFormat: 'truetype',
  });

  const missing = [...lackedBy(font, rare), ...lackedBy(fs.readFileSync(LATIN_FONT), letters)];
  if (missing.length > 0) throw new Error(`No bundled font has a glyph for: ${missing.join(' ')}`);
  return { rareHanzi: rare.join(''), font };
}
