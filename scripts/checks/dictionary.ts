import assert from 'node:assert/strict';
import fs from 'node:fs';
import { coreWords, createDictionary, type DictEntry } from '@/features/dictionary/lib';
import type { LanguageTag } from '@/lib/i18n/languages';
import { fullKeys, isRomanization, searchKeys, toPoj, toTailo } from '@/lib/romanization';
import { parseQuery } from '@/lib/searchQuery';
import { runScript } from '../runScript';
import { SPELLINGS } from '../spellings';
import { openWorkbench, readBuiltEntries } from '../workbench';

const LEAST_FOUND = 0.995;

const FINDS: Record<string, string[]> = {
  厝: ['chhu', 'tshu3', 'TSHÙ', 'ｔｓｈｕ', 'house', '房屋'],
  歷史: ['li̍k-sú', 'lik8-su2', 'le̍k sú', 'liksu', '历史'],
  塗豆: ['thô͘-tāu', 'tho-tau', 'thou5tau7', '土豆'],
  世界: ['sekai'],
  明仔載: ['binatsai'],
  芋仔: ['ooa'],
  歹勢: ['pháiⁿ-sè', 'phaiN-se', 'phain se'],
  病院: ['pinn-inn'],
  喘: ['chhuan'],
  𠢕: ['𠢕'],
};

const LEADS: [query: string, lang: LanguageTag, hanzi: string][] = [
  ['謝謝', 'en', '多謝'],
  ['eat', 'en', '食'],
  ['house', 'de', '厝'],
  ['beautiful', 'en', '媠'],
  ['Wasser', 'de', '水'],
  ['nuoc', 'vi', '水'],
  ['вода', 'ru', '水'],
];

type Search = (typed: string, limit: number, lang?: LanguageTag) => Promise<DictEntry[]>;

function checkRoundTrip(entries: DictEntry[]) {
  const readings = entries.flatMap((entry) => [entry.tailo, ...entry.otherReadings]);
  const lost = readings.filter(
    (tailo) => !isRomanization(tailo) || toTailo(toPoj(tailo)) !== tailo,
  );
  assert.deepEqual(lost, []);
  console.log(`${readings.length} readings survive the trip to POJ and back.`);
}

function checkPairs(file: string) {
  const pairs = fs.readFileSync(file, 'utf8').trim().split('\n').slice(1);
  const wrong = pairs.filter((pair) => {
    const [tailo = '', poj = ''] = pair.normalize('NFC').split('\t');
    return toPoj(tailo) !== poj || toTailo(poj) !== tailo;
  });
  assert.deepEqual(wrong, []);
  console.log(`${pairs.length} pairs convert both ways.`);
}

function checkCoreWords(entries: DictEntry[]) {
  const recorded = new Set(
    entries.filter((e) => e.clip).map((e) => `${e.id} ${e.hanzi} ${e.tailo}`),
  );
  assert.deepEqual(
    coreWords().filter((w) => !recorded.has(`${w.id} ${w.hanzi} ${w.tailo}`)),
    [],
  );
  console.log('Each core word is an entry with a recording.');
}

function checkTyping(entries: DictEntry[]) {
  const sample = entries.filter((_, index) => index % 7 === 0);
  for (const entry of sample) {
    const wordKeys = searchKeys(entry.tailo);
    for (const spelling of Object.values(SPELLINGS).map((spell) => spell(entry))) {
      for (let length = 1; length <= spelling.length; length++) {
        const keys = fullKeys(spelling.slice(0, length));
        const matches = keys.some((key) => wordKeys.some((wordKey) => wordKey.startsWith(key)));
        assert(
          matches || keys.length === 0 || spelling === entry.hanzi,
          `${entry.tailo} is lost at ${spelling.slice(0, length)}`,
        );
      }
    }
  }
  console.log(`${sample.length} words match at every letter on the way to typing them.`);
}

async function checkCases(search: Search) {
  for (const [hanzi, queries] of Object.entries(FINDS)) {
    for (const query of queries) {
      assert(
        (await search(query, 10)).some((entry) => entry.hanzi === hanzi),
        `${query} doesn't find ${hanzi}`,
      );
    }
  }
  for (const [query, lang, hanzi] of LEADS) {
    const [first] = await search(query, 1, lang);
    assert.equal(first?.hanzi, hanzi, `${query} leads with ${first?.hanzi}, not ${hanzi}`);
  }
  console.log('The known queries find their words.');
}

async function checkRecall(entries: DictEntry[], search: Search) {
  const words = entries.filter((entry) => /\S[- ]+\S/.test(entry.tailo.replace(/^--/, '')));
  for (const [name, spell] of Object.entries(SPELLINGS)) {
    let found = 0;
    for (const word of words) {
      const isAmong = async (limit: number) =>
        (await search(spell(word), limit)).some((entry) => entry.id === word.id);
      // Most words come first, and asking for one result is far quicker.
      if ((await isAmong(1)) || (await isAmong(10))) found++;
    }
    console.log(
      `${name}: ${((100 * found) / words.length).toFixed(2)}% of ${words.length} words are in the first ten.`,
    );
    assert(found / words.length >= LEAST_FOUND, `${name} finds too few.`);
  }
}

// The optional argument is a table of Tâi-lô and POJ pairs, tab-separated under a header line.
runScript(async () => {
  const entries = readBuiltEntries();
  const dictionary = createDictionary((await openWorkbench()).services);
  const search: Search = async (typed, limit, lang = 'en') => {
    const query = parseQuery(typed);
    return query ? dictionary.search(query, lang, limit) : [];
  };

  if (process.argv[2]) checkPairs(process.argv[2]);
  checkRoundTrip(entries);
  checkCoreWords(entries);
  checkTyping(entries);
  await checkCases(search);
  await checkRecall(entries, search);
});
