import fs from 'node:fs';
import { LANGUAGE_TAGS } from '@/lib/i18n/languages';
import { newPhone } from '@/test/phone';
import { coreGloss, coreWords, createDictionary, entryGloss } from '.';

async function indexedOnce() {
  const { services } = await newPhone();
  await createDictionary(services).prepare();
  return { services, readText: jest.spyOn(services.files, 'readText') };
}

it('does not read the JSON again at the next start', async () => {
  const { services, readText } = await indexedOnce();

  await createDictionary(services).prepare();

  expect(readText).not.toHaveBeenCalled();
});

it('replaces the index when the bundled dictionary changes', async () => {
  const { services } = await indexedOnce();
  services.dictionaryAssets.version = 'next';

  await createDictionary(services).prepare();

  expect(services.databaseCache.list()).toEqual(['dictionary-1-next.db']);
});

it.each([
  ['cleared', (file) => fs.rmSync(file)],
  ['damaged', (file) => fs.writeFileSync(file, 'not SQLite'.repeat(99))],
])('indexes again when the cache was %s', async (_what, harm) => {
  const { services } = await indexedOnce();
  harm(services.databaseCache.pathOf('dictionary-1-node.db'));

  expect(await createDictionary(services).entry('d5790')).toMatchObject({ hanzi: '厝' });
});

it('matches a word to its main entry before a surname', async () => {
  const { services } = await newPhone();

  expect(await createDictionary(services).entryFor('水', 'Chui2')).toMatchObject({
    englishGloss: 'water',
  });
});

it('matches no entry whose tone differs', async () => {
  const { services } = await newPhone();

  expect(await createDictionary(services).entryFor('水', 'tsui3')).toBeNull();
});

it.each([
  ['t1', 'de', { text: 'history', lang: 'en' }],
  ['t2', 'de', { text: '世界', lang: 'zh-Hant' }],
  ['t1', 'zh-Hant', { text: '歷史', lang: 'zh-Hant' }],
  ['t1', 'zh-Hans', { text: '历史', lang: 'zh-Hans' }],
])('glosses %s for a reader of %s as %j', async (id, lang, gloss) => {
  const { services } = await newPhone();

  expect(entryGloss(await createDictionary(services).entry(id), lang)).toEqual(gloss);
});

it.each(LANGUAGE_TAGS)('has a gloss in %s for each of the 500 core words', (lang) => {
  expect(coreWords().filter(({ id }) => coreGloss(id, lang))).toHaveLength(500);
});

it("matches a word to its own entry before a commoner word's variant", async () => {
  const { services } = await newPhone();

  expect(await createDictionary(services).entryFor('庶', 'sù')).toMatchObject({ hanzi: '庶' });
});

it.each(['āu--ji̍t', 'āu-ji̍t'])('tells 後日 %s by its neutral tone', async (tailo) => {
  const { services } = await newPhone();

  expect(await createDictionary(services).entryFor('後日', tailo)).toMatchObject({ tailo });
});
