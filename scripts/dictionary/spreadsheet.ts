import { SaxesParser } from 'saxes';
import { withZip } from './zip';

// A spreadsheet program ends a row by repeating one empty cell a thousand times.
const MAX_REPEATS = 50;

/** Streams an .ods file, and keeps the cells of the sheets named. */
async function readCells(file: string, wanted: string[]) {
  const sheets = new Map<string, string[][]>();
  let rows: string[][] | undefined;
  let row: string[] = [];
  let cell = { value: '', paragraphs: [] as string[], repeats: 1 };
  let paragraph: string | null = null;

  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    if (name === 'table:table') {
      const sheet = attributes['table:name'] ?? '';
      rows = wanted.includes(sheet) ? [] : undefined;
      if (rows) sheets.set(sheet, rows);
    }
    if (name === 'table:table-row') row = [];
    if (name === 'table:table-cell') {
      const repeats = Number(attributes['table:number-columns-repeated'] ?? 1);
      // A number, such as an id, is in this attribute and has no text.
      cell = { value: attributes['office:value'] ?? '', paragraphs: [], repeats };
    }
    if (name === 'text:p') paragraph = '';
    if (name === 'text:s') paragraph += ' ';
  });
  parser.on('text', (text) => {
    if (paragraph !== null) paragraph += text;
  });
  parser.on('closetag', ({ name }) => {
    if (name === 'text:p') {
      cell.paragraphs.push(paragraph ?? '');
      paragraph = null;
    }
    if (name === 'table:table-cell') {
      const text = cell.value || cell.paragraphs.join('\n');
      row.push(...Array<string>(Math.min(cell.repeats, MAX_REPEATS)).fill(text));
    }
    if (name === 'table:table-row' && row.some(Boolean)) rows?.push(row);
  });

  await withZip(file, async (zip) => {
    const content = await zip.open('content.xml');
    for await (const chunk of content.setEncoding('utf8')) parser.write(chunk);
  });
  parser.close();
  return sheets;
}

type Layout = Record<string, readonly string[]>;
export type Sheets<Of extends Layout> = {
  [Sheet in keyof Of]: Record<Of[Sheet][number], string>[];
};

/** Reads the given columns of the given sheets. One that is missing is an error that names it. */
export async function readSheets<Of extends Layout>(file: string, layout: Of) {
  const cells = await readCells(file, Object.keys(layout));

  const sheets = Object.entries(layout).map(([sheet, columns]) => {
    const [header, ...rows] = cells.get(sheet) ?? [];
    if (!header) throw new Error(`${file} has no sheet ${sheet}.`);
    const missing = columns.find((column) => !header.includes(column));
    if (missing) throw new Error(`The sheet ${sheet} has no column ${missing}.`);

    const toRecord = (row: string[]) =>
      Object.fromEntries(columns.map((name) => [name, row[header.indexOf(name)]?.trim() ?? '']));
    return [sheet, rows.map(toRecord)];
  });
  return Object.fromEntries(sheets) as Sheets<Of>;
}
