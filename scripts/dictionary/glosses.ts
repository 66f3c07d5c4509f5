import fs from 'node:fs';
import path from 'node:path';
import { coreGloss } from '@/features/dictionary/lib';
import { ROOT } from '../paths';
import type { Word } from './ministry';

const ENGLISH_GLOSSES = path.join(ROOT, 'data', 'english-glosses');

/** The sense of a place or a surname only names the list that it is in. */
const NAME_LISTS = [
  { list: /百家姓/, mandarin: '姓氏', english: 'a surname' },
  { list: /行政區名/, mandarin: '行政區名', english: 'place name (administrative area)' },
  { list: /舊地名/, mandarin: '舊地名', english: 'place name (historical)' },
  { list: /溪川名/, mandarin: '溪川名', english: 'place name (river)' },
  { list: /山脈名/, mandarin: '山脈名', english: 'place name (mountain)' },
  { list: /廟宇名/, mandarin: '廟宇名', english: 'place name (temple)' },
  { list: /港口名/, mandarin: '港口名', english: 'place name (port)' },
  { list: /文教處所/, mandarin: '文教處所', english: 'place name (park or cultural site)' },
  { list: /^(火車[幹支]線|林業鐵路)$/, mandarin: '鐵路線名', english: 'name of a railway line' },
  { list: /^火車線.*站名$/, mandarin: '火車站名', english: 'place name (railway station)' },
  { list: /(捷運|輕軌).*(站名|線)$/, mandarin: '捷運站名', english: 'place name (metro station)' },
];

function nameListOf({ kind, senses }: Word) {
  if (kind !== 'appendix') return undefined;
  return NAME_LISTS.find(({ list }) => list.test(senses[0] ?? ''));
}

/** The first sentence of each of the first three senses, in the ministry's words. */
export function ministryGloss(word: Word): string {
  const sentences = word.senses.slice(0, 3).map((sense) => sense.split(/(?<=。)|\n/)[0]);
  return nameListOf(word)?.mandarin ?? ([...new Set(sentences)].join('') || word.hanzi);
}

export function readEnglishGlosses(): Map<string, string> {
  const glosses = new Map<string, string>();
  for (const file of fs.readdirSync(ENGLISH_GLOSSES).filter((name) => name.endsWith('.tsv'))) {
    const lines = fs.readFileSync(path.join(ENGLISH_GLOSSES, file), 'utf8').split('\n');
    lines.forEach((line, index) => {
      if (!line.trim()) return;
      const [, id, gloss] = /^(d\d+)\s+(.+)$/.exec(line.trim()) ?? [];
      const place = `data/english-glosses/${file}, line ${index + 1}`;
      if (!id || !gloss) throw new Error(`${place}: expected an entry id, a tab and a gloss.`);
      if (glosses.has(id)) throw new Error(`${place}: ${id} has a gloss already.`);
      glosses.set(id, gloss);
    });
  }
  return glosses;
}

export function englishGloss(word: Word, written: Map<string, string>): string {
  return coreGloss(word.id, 'en')?.text ?? written.get(word.id) ?? nameListOf(word)?.english ?? '';
}
