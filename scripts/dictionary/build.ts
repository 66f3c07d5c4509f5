import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { coreWords } from '@/features/dictionary/lib';
import { DICTIONARY_JSON } from '../paths';
import { makeRareHanziFont } from './fonts';
import { readEnglishGlosses } from './glosses';
import { readMinistry } from './ministry';
import { writePacks, type Packs } from './packs';
import { rankWords } from './ranking';
import { assertMakesCards, coreOnlyWords, toRecord } from './records';
import type { Sources } from './sources';
import { writeStamp } from './stamp';

const RARE_FONT = 'rare_hanzi.ttf';

async function rankedWords(sources: Sources) {
  const { words, examples } = await readMinistry(sources.spreadsheet);
  return rankWords(words, examples, new Set(coreWords().map((word) => word.id)));
}

/** The module that the two entries require. Its type is `GeneratedAssets`. */
function indexModule(json: string, packFiles: string[], rareHanzi: string): string {
  const version = createHash('sha256').update(json).digest('hex').slice(0, 12);
  return `module.exports = {
  version: '${version}',
  json: require('./${DICTIONARY_JSON}'),
  rareHanzi: ${JSON.stringify(rareHanzi)},
  rareHanziFont: require('./${RARE_FONT}'),
  packs: [${packFiles.map((file) => `\n    require('./${file}'),`).join('')}
  ],
};
`;
}

/** Writes the bundled dictionary to `output`. With no sources it has only our core words. */
export async function buildDictionary(sources: Sources | null, output: string) {
  const words = sources ? await rankedWords(sources) : coreOnlyWords();
  const written = readEnglishGlosses();

  fs.rmSync(output, { recursive: true, force: true });
  fs.mkdirSync(output, { recursive: true });
  const packs: Packs = sources
    ? await writePacks(sources.recordings, words, output)
    : { files: [], clips: new Map() };

  const records = words.map((word) => toRecord(word, written, packs.clips.get(word.id)));
  records.forEach(assertMakesCards);
  const { rareHanzi, font } = await makeRareHanziFont(records);
  const json = JSON.stringify(records);

  fs.writeFileSync(path.join(output, DICTIONARY_JSON), json);
  fs.writeFileSync(path.join(output, RARE_FONT), font);
  fs.writeFileSync(path.join(output, 'index.js'), indexModule(json, packs.files, rareHanzi));
  if (sources) writeStamp(output, sources);

  return {
    entries: records.length,
    recordings: packs.clips.size,
    withEnglish: records.filter((record) => record.englishGloss).length,
  };
}
