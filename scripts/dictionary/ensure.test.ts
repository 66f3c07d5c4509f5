import fs from 'node:fs';
import path from 'node:path';
import { newFolder } from '@/test/folders';
import { serve } from '@/test/loopbackServer';
import { ministryFolder, SHEETS } from '@/test/ministryFiles';
import { ensureDictionary } from './ensure';

const optionsWith = (changes) => ({
  url: '',
  cache: newFolder(),
  output: newFolder(),
  onlyIfStale: true,
  allowCoreOnly: false,
  ...changes,
});
const entriesIn = (output) =>
  JSON.parse(fs.readFileSync(path.join(output, 'dictionary.json.txt'), 'utf8'));
const serveNothing = () => serve((_request, response) => response.writeHead(503).end());

async function serveMinistry(send) {
  const folder = await ministryFolder();
  return serve((request, response) =>
    send(response, fs.readFileSync(path.join(folder, path.basename(request.url)))),
  );
}

describe('a build', () => {
  let options;
  let entries;
  beforeAll(async () => {
    options = optionsWith({ sourcesFolder: await ministryFolder() });
    await ensureDictionary(options);
    entries = entriesIn(options.output);
  });

  it('ranks words by their examples, with the appendix last and no meaningless entry', () => {
    expect(entries.map((entry) => entry.id)).toEqual(['d90003', 'd90002', 'd90001']);
  });

  it('takes labels and second readings out of the cells', () => {
    expect(entries[0]).toMatchObject({
      hanzi: '𠢕',
      tailo: 'gâu',
      otherReadings: ['ngâu'],
      register: 'everyday',
    });
  });

  it('glosses by first sentences, by a shared word itself, and by category', () => {
    expect(entries.map((entry) => entry.mandarinGloss)).toEqual([
      '很行。常常。拿手。',
      '歷史',
      '姓氏',
    ]);
  });

  it('gives English to a surname by rule, and no filler to other new entries', () => {
    expect(entries.map((entry) => entry.englishGloss)).toEqual(['', '', 'a surname']);
  });

  it("keeps a recording's bytes", () => {
    const { offset, length } = entries[1].clip;

    expect(
      fs
        .readFileSync(path.join(options.output, 'recordings_0.pack'), 'utf8')
        .slice(offset, offset + length),
    ).toBe('lik-su sound');
  });

  it('names no audio file for an entry with no recording', () => {
    expect(entries[2].audioFile).toBe('');
  });

  it('lists the Hanzi that need the rare font', () => {
    expect(fs.readFileSync(path.join(options.output, 'index.js'), 'utf8')).toContain(
      'rareHanzi: "𠢕"',
    );
  });

  it('is not repeated while it is fresh', async () => {
    expect(await ensureDictionary(options)).toBe('The dictionary is up to date.');
  });

  it('is repeated once a source has changed', async () => {
    fs.utimesSync(path.join(options.sourcesFolder, 'kautian.ods'), 1, 1);

    expect(await ensureDictionary(options)).toMatch(
      /^Built the dictionary: 3 entries, 2 recordings/,
    );
  });
});

it.each([
  ['sheet', { 義項: [] }, 'has no sheet 義項'],
  ['column', { 義項: [['詞目id']] }, 'The sheet 義項 has no column 解說'],
])('names a missing %s', async (_what, change, message) => {
  const sourcesFolder = await ministryFolder({ ...SHEETS, ...change });

  await expect(ensureDictionary(optionsWith({ sourcesFolder }))).rejects.toThrow(message);
});

it.each([
  ['makes no valid card', '長'.repeat(41), 'Entry d90009 makes no valid card: see its hanzi.'],
  ['has no glyph', '\u{2F9F0}', 'No bundled font has a glyph for'],
])('stops at an entry that %s', async (_what, hanzi, message) => {
  const sourcesFolder = await ministryFolder({
    ...SHEETS,
    詞目: [...SHEETS.詞目, [90009, '主詞目', hanzi, 'tn̂g', '', '']],
  });

  await expect(ensureDictionary(optionsWith({ sourcesFolder }))).rejects.toThrow(message);
});

it('downloads each file once', async () => {
  const send = jest.fn((response, bytes) => response.end(bytes));
  const options = optionsWith({ url: await serveMinistry(send), onlyIfStale: false });

  await ensureDictionary(options);
  await ensureDictionary(options);

  expect(send).toHaveBeenCalledTimes(2);
});

it.each([
  [
    'drops',
    (response, bytes) =>
      response
        .writeHead(200, { 'content-length': bytes.length })
        .write(bytes.subarray(0, 99), () => response.destroy()),
  ],
  ['ends early without a word', (response, bytes) => response.end(bytes.subarray(0, 99))],
])('keeps nothing of a download that %s', async (_what, send) => {
  const options = optionsWith({ url: await serveMinistry(send) });

  await expect(ensureDictionary(options)).rejects.toThrow("Couldn't download");

  expect(fs.readdirSync(options.cache)).toEqual([]);
});

it('falls back on the core words where that is allowed', async () => {
  const options = optionsWith({ url: await serveNothing(), allowCoreOnly: true });

  expect(await ensureDictionary(options)).toMatch(/^The ministry can't be reached.*$/);
  expect(entriesIn(options.output)).toHaveLength(500);
});

it('refuses that fallback for a release', async () => {
  const options = optionsWith({ url: await serveNothing() });
  await ensureDictionary({ ...options, allowCoreOnly: true });

  await expect(ensureDictionary(options)).rejects.toThrow('set DICTIONARY_SOURCES');
});
