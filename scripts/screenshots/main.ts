import { runScript } from '../runScript';
import { withDevServer } from './devServer';
import type { Phone } from './visitor';
import { nameOf, walk } from './walk';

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

// With arguments, only the phones whose names start with one of them.
runScript(async () => {
  const wanted = process.argv.slice(2);
  const phones = PHONES.filter(
    (phone) => wanted.length === 0 || wanted.some((start) => nameOf(phone).startsWith(start)),
  );
  await withDevServer(async (url) => {
    for (const phone of phones) await walk(url, phone);
  });
});
