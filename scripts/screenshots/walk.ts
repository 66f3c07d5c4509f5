import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from 'playwright-core';
import { bestEffort } from '@/lib/async';
import { ROOT } from '../paths';
import { tour } from './tour';
import { launchChromium, visit, type Phone } from './visitor';

const ANSWER_MS = 10_000;

export const nameOf = ({ lang, theme, width }: Phone) => `${lang}-${theme}-${width}`;

const stillAnswers = (page: Page) =>
  Promise.race([
    page.evaluate<boolean>('true').catch(() => false),
    sleep(ANSWER_MS, false, { ref: false }),
  ]);

/** Each attempt has a Chromium of its own, so that none inherits another's trouble. */
async function attempt(url: string, phone: Phone) {
  const folder = path.join(ROOT, 'screenshots', nameOf(phone));
  fs.rmSync(folder, { recursive: true, force: true });

  const browser = await launchChromium();
  const visitor = await visit(browser, url, phone, folder);
  try {
    await tour(visitor);
    return { appErrors: visitor.errors, failedStep: null, froze: false };
  } catch (error) {
    const failedStep = `After ${visitor.shots.at(-1) ?? 'the start'}: ${error}`;
    const froze = !(await stillAnswers(visitor.page));
    if (!froze) await bestEffort(() => visitor.shoot('failure'));
    return { appErrors: visitor.errors, failedStep, froze };
  } finally {
    await browser.close();
  }
}

/**
 * Takes one phone through the tour. A console error or a missing control fails it at once. Only a
 * page that has stopped answering, with no error from the app, gets a second attempt.
 */
export async function walk(url: string, phone: Phone) {
  let outcome = await attempt(url, phone);
  if (outcome.froze && outcome.appErrors.length === 0) {
    console.warn(`${nameOf(phone)} froze, so it starts again. ${outcome.failedStep}`);
    outcome = await attempt(url, phone);
  }

  const problems = [...outcome.appErrors, outcome.failedStep ?? []].flat();
  if (problems.length > 0) throw new Error(`${nameOf(phone)}:\n${problems.join('\n')}`);
  console.log(`Saved screenshots/${nameOf(phone)}`);
}
