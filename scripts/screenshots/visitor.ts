import fs from 'node:fs';
import path from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';
import { createI18n } from '@/lib/i18n/createI18n';
import type { LanguageTag } from '@/lib/i18n/languages';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];
const SETTLE_MS = 450;
// Left to itself, Chromium on Debian draws some Tamil in a font that has only a few of its letters.
const TAMIL_FONT = `@font-face {
  font-family: Roboto; src: local('Noto Sans Tamil Regular'); unicode-range: U+0B80-0BFF }`;

export type Phone = { lang: LanguageTag; theme: 'light' | 'dark'; width: number; height: number };
export type Visitor = Awaited<ReturnType<typeof visit>>;
type Role = Parameters<Page['getByRole']>[0];

export function launchChromium(): Promise<Browser> {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = BROWSERS.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM ?? onPath.find((file) => fs.existsSync(file));
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its path.');

  const args = [
    '--disable-gpu',
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ];
  return chromium.launch({ executablePath, args });
}

/** Retest empties at midnight, so the phones live where it is noon. Etc/GMT+5 is behind UTC. */
function timeZoneAtNoon(): string {
  const hoursBehind = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}

/** A new phone. Controls are found by their labels in that phone's language. */
export async function visit(browser: Browser, url: string, phone: Phone, folder: string) {
  const { lang, theme, width, height } = phone;
  const page = await browser.newPage({
    locale: lang,
    timezoneId: timeZoneAtNoon(),
    colorScheme: theme,
    viewport: { width, height },
    deviceScaleFactor: 2,
  });
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  page.setDefaultTimeout(60_000);
  async function open() {
    await page.goto(url, { timeout: 300_000 });
    await page.addStyleTag({ content: TAMIL_FONT });
  }

  const control = (name: string, role: Role = 'button') =>
    page.getByRole(role, { name, exact: true }).first();
  const shots: string[] = [];

  return {
    page,
    lang,
    errors,
    shots,
    open,
    t: createI18n(lang).t,
    tap: (name: string, role?: Role) => control(name, role).click(),
    tapText: (text: string) =>
      page.getByText(text, { exact: true }).filter({ visible: true }).last().click(),
    type: (label: string, text: string) => control(label, 'textbox').fill(text),
    see: (text: string) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    pause: () => page.waitForTimeout(SETTLE_MS),
    async restart() {
      // The old page's SQLite needs a moment to let go of its files.
      await page.goto('about:blank');
      await page.waitForTimeout(3 * SETTLE_MS);
      await open();
    },
    async dev(job: string) {
      await page.getByTestId('dev-panel').click();
      await control(job).click();
      await page.getByTestId('dev-panel').waitFor();
    },
    async shoot(name: string) {
      await page.waitForTimeout(SETTLE_MS);
      const file = `${String(shots.length + 1).padStart(2, '0')}-${name}.png`;
      await page.screenshot({
        path: path.join(folder, file),
        style: '[data-testid="dev-panel"] { display: none } * { outline: none }',
      });
      shots.push(file);
    },
  };
}
