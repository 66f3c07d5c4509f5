import type { DictEntry } from '@/features/dictionary/lib';
import { toTailo } from '@/lib/romanization';
import { readSheets } from './spreadsheet';

const LAYOUT = {
  詞目: ['詞目id', '詞目類型', '漢字', '羅馬字', '羅馬字音檔檔名'],
  義項: ['詞目id', '解說'],
  例句: ['漢字', '羅馬字'],
  又唸作: ['詞目id', '羅馬字'],
  俗唸作: ['詞目id', '羅馬字'],
  合音唸作: ['詞目id', '羅馬字'],
  異用字: ['詞目id', '異用字'],
} as const;

// The ministry's other kinds of entry have no meanings.
const KINDS: Record<string, Word['kind']> = {
  主詞目: 'main',
  臺華共同詞: 'shared',
  附錄: 'appendix',
};

/** One of the ministry's entries. */
export type Word = Pick<DictEntry, 'id' | 'hanzi' | 'tailo' | 'otherReadings' | 'senses'> & {
  kind: 'main' | 'shared' | 'appendix';
  register?: DictEntry['register'];
  otherSpellings: string[];
  /** The recording's name in the zip, without its folder or ".mp3". */
  recording: string;
};
export type Example = { hanzi: string; tailo: string };

const withoutLabels = (cell: string) => cell.replace(/【.】/g, '').trim();

const readingsIn = (cell: string) =>
  withoutLabels(cell)
    .split('/')
    .map((reading) => toTailo(reading.trim()));

function registerOf(readingCell: string): Word['register'] {
  if (readingCell.startsWith('【文】')) return 'literary';
  return readingCell.startsWith('【白】') ? 'everyday' : undefined;
}

function byEntry<Row extends { 詞目id: string }>(rows: Row[], values: (row: Row) => string[]) {
  const grouped = new Map<string, string[]>();
  for (const row of rows)
    grouped.set(row.詞目id, [...(grouped.get(row.詞目id) ?? []), ...values(row)]);
  return (id: string) => grouped.get(id)?.filter(Boolean) ?? [];
}

export async function readMinistry(file: string): Promise<{ words: Word[]; examples: Example[] }> {
  const sheets = await readSheets(file, LAYOUT);
  const sensesOf = byEntry(sheets.義項, (row) => [row.解說]);
  const spellingsOf = byEntry(sheets.異用字, (row) => [row.異用字]);
  const readingsOf = byEntry([...sheets.又唸作, ...sheets.俗唸作, ...sheets.合音唸作], (row) =>
    readingsIn(row.羅馬字),
  );

  const words = sheets.詞目.flatMap((row): Word | [] => {
    const kind = KINDS[row.詞目類型];
    if (!kind) return [];
    const [tailo = '', ...otherReadings] = new Set([
      ...readingsIn(row.羅馬字),
      ...readingsOf(row.詞目id),
    ]);
    return {
      id: `d${row.詞目id}`,
      kind,
      hanzi: withoutLabels(row.漢字),
      tailo,
      otherReadings,
      register: registerOf(row.羅馬字),
      otherSpellings: spellingsOf(row.詞目id),
      senses: sensesOf(row.詞目id),
      recording: row.羅馬字音檔檔名,
    };
  });
  return { words, examples: sheets.例句.map((row) => ({ hanzi: row.漢字, tailo: row.羅馬字 })) };
}
