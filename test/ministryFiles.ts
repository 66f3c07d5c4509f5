import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import { newFolder } from './folders';

/** A few entries of our own, laid out as the ministry lays out its spreadsheet. */
export const SHEETS = {
  詞目: [
    ['詞目id', '詞目類型', '漢字', '羅馬字', '分類', '羅馬字音檔檔名'],
    [90001, '附錄', '水', 'Tsuí', '', ''],
    [90002, '臺華共同詞', '歷史', 'li̍k-sú', '', '90002(1)'],
    [90003, '主詞目', '𠢕【替】', '【白】gâu/ngâu\u3000', '', '90003(1)'],
    [90004, '單字不成詞者', '乎', 'hoo', '', ''],
  ],
  義項: [
    ['詞目id', '解說'],
    [90001, '附錄－百家姓'],
    [90003, '很行。說明一。'],
    [90003, '常常。'],
    [90003, '拿手。說明三。'],
    [90003, '第四。'],
  ],
  例句: [
    ['漢字', '羅馬字'],
    ['伊真𠢕泅水。', 'I tsin gâu siû tsuí.'],
  ],
  又唸作: [
    ['詞目id', '羅馬字'],
    [90002, 'li̍k-sír'],
  ],
  俗唸作: [['詞目id', '羅馬字']],
  合音唸作: [['詞目id', '羅馬字']],
  異用字: [
    ['詞目id', '異用字'],
    [90003, '賢'],
  ],
};

function zipOf(files: Record<string, string>): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(files)) zip.addBuffer(Buffer.from(content), name);
  zip.end();
  return buffer(zip.outputStream);
}

const cellXml = (value) =>
  typeof value === 'number'
    ? `<table:table-cell office:value="${value}"/>`
    : `<table:table-cell><text:p>${value}</text:p></table:table-cell>`;
const rowXml = (cells) => `<table:table-row>${cells.map(cellXml).join('')}</table:table-row>`;
const sheetXml = ([name, rows]) =>
  `<table:table table:name="${name}">${rows.map(rowXml).join('')}</table:table>`;

export async function ministryFolder(sheets = SHEETS): Promise<string> {
  const folder = newFolder();
  const content = `<office:spreadsheet>${Object.entries(sheets).map(sheetXml).join('')}</office:spreadsheet>`;
  fs.writeFileSync(path.join(folder, 'kautian.ods'), await zipOf({ 'content.xml': content }));
  fs.writeFileSync(
    path.join(folder, 'sutiau-mp3.zip'),
    await zipOf({ '90/90002(1).mp3': 'lik-su sound', '90/90003(1).mp3': 'gau sound' }),
  );
  return folder;
}
