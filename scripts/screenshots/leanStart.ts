import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

// Metro's runtime lists its modules in a development bundle.
const EVALUATED =
  '[...__r.getModules().values()].filter((m) => m.isInitialized).map((m) => m.verboseName)';

const HEAVY = /pinyin|opencc|lib\/mandarin|markdown|axios|features\/ai\//;
const LANGUAGE_FILE = /(?:locales|core-words)\/(?!words)([\w-]+)\.json$/;

/** On a Home that has just opened, fails if the start evaluated more than it needs. */
export async function assertLeanStart(page: Page, lang: string) {
  const modules = await page.evaluate<string[]>(EVALUATED);
  const languages = new Set(modules.flatMap((name) => LANGUAGE_FILE.exec(name)?.[1] ?? []));

  assert.deepEqual([...languages], [lang]);
  assert.deepEqual(
    modules.filter((name) => HEAVY.test(name)),
    [],
  );
}
