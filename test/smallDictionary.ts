import fs from 'node:fs';
import path from 'node:path';
import { coreOnlyWords, toRecord } from '@/scripts/dictionary/records';
import { DICTIONARY_JSON } from '@/scripts/paths';
import { newFolder } from './folders';

const word = (id, hanzi, tailo, more = {}) => ({
  id,
  hanzi,
  tailo,
  kind: 'main',
  otherReadings: [],
  otherSpellings: [],
  senses: [],
  ...more,
});

const ADDITIONS = {
  厝: { senses: ['房屋。人住的地方。'] },
  塗豆: { otherSpellings: ['土豆'] },
  病院: { otherReadings: ['pīnn-īnn'] },
  水: { register: 'everyday' },
};

const UNRECORDED = [
  word('t1', '歷史', 'li̍k-sú'),
  word('t2', '世界', 'sè-kài'),
  word('t3', '芋仔', 'ōo-á'),
  word('t4', '喘', 'tshuán'),
  word('t5', '次', 'tshù'),
  word('t6', '取', 'tshú'),
  word('t7', '水', 'suí', { register: 'literary' }),
  word('t9', '後日', 'āu--ji̍t'),
  word('t10', '後日', 'āu-ji̍t'),
  word('t11', '臺鐵', 'Tâi-thih'),
  word('t13', '戍', 'sù', { otherSpellings: ['庶'] }),
  word('t14', '庶', 'sù'),
  word('t8', '水', 'Tsuí', { kind: 'appendix', senses: ['百家姓'] }),
];
const ENGLISH = new Map([['t1', 'history']]);

let folder: string | undefined;

/** Our core words and a few more. A core word's "recording" is the text `sound of 厝`. */
export function smallDictionaryFolder(): string {
  if (folder) return folder;

  let pack = Buffer.alloc(0);
  const recorded = coreOnlyWords().map((core) => {
    const sound = Buffer.from(`sound of ${core.hanzi}`);
    const clip = { pack: 0, offset: pack.length, length: sound.length };
    pack = Buffer.concat([pack, sound]);
    return toRecord({ ...core, ...ADDITIONS[core.hanzi] }, ENGLISH, clip);
  });
  const records = [...recorded, ...UNRECORDED.map((other) => toRecord(other, ENGLISH))];

  folder = newFolder();
  fs.writeFileSync(path.join(folder, DICTIONARY_JSON), JSON.stringify(records));
  fs.writeFileSync(path.join(folder, 'recordings_0.pack'), pack);
  return folder;
}
