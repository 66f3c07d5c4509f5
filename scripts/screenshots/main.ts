import fs from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { ROOT } from '../paths';
import { runScript } from '../runScript';
import { withDevServer } from './devServer';
import { tour } from './tour';
import { launchChromium, visit, type Phone } from './visitor';

const USUAL = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

const PHONES: Phone[] = [
  { lang: 'en', theme: 'light', ...USUAL },
  { lang: 'en', theme: 'dark', ...USUAL },
  { lang: 'zh-Hant', theme: 'dark', ...USUAL },
  { lang: 'ar', theme: 'light', ...USUAL },
  { lang: 'vi', theme: 'dark', ...SMALL },
  { lang: 'de', theme: 'light', ...SMALL },
  { lang: 'ta', theme: 'dark', ...SMALL },
  { lang: 'my', theme: 'light', ...SMALL },
  { lang: 'km', theme: 'dark', ...SMALL },
];

const nameOf = ({ lang, theme, width }: Phone) => `${lang}-${theme}-${width}`;

async function walk(browser: Browser, url: string, phone: Phone) {
  const folder = path.join(ROOT, 'screenshots', nameOf(phone));
  fs.rmSync(folder, { recursive: true, force: true });

  const visitor = await visit(browser, url, phone, folder);
  await tour(visitor).catch(async (error: Error) => {
    visitor.errors.push(error.message);
    await visitor.shoot('failure');
  });
  await visitor.page.close();
  if (visitor.errors.length > 0) throw new Error(`${nameOf(phone)}:\n${visitor.errors.join('\n')}`);
  console.log(`Saved screenshots/${nameOf(phone)}`);
}

// With arguments, only the phones whose names start with one of them.
runScript(async () => {
  const wanted = process.argv.slice(2);
  const phones = PHONES.filter(
    (phone) => wanted.length === 0 || wanted.some((start) => nameOf(phone).startsWith(start)),
  );
  const browser = await launchChromium();
  await withDevServer(async (url) => {
    for (const phone of phones) await walk(browser, url, phone);
  }).finally(() => browser.close());
});
