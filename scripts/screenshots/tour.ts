import { isChinese } from '@/lib/i18n/languages';
import { assertLeanStart } from './leanStart';
import type { Visitor } from './visitor';

async function onboarding({ t, lang, open, see, shoot, tap }: Visitor) {
  await open();
  await see(t('welcome.title'));
  await shoot('welcome');
  await tap(t('common.continue'));
  if (isChinese(lang)) {
    await shoot('welcome-reading-aid');
    await tap(t('common.continue'));
  }
  await shoot('welcome-romanization');
  await tap(t('welcome.start'));
  await see(t('deck.emptyTitle'));
  await shoot('home-empty');
}

async function firstCard({ t, page, see, shoot, tap, tapText, type }: Visitor) {
  await tap(t('tabs.search'), 'tab');
  await type(t('search.placeholder'), 'chhu');
  await see('厝');
  await shoot('search');
  // A dictionary of core words alone has no recordings.
  if (
    await page
      .getByRole('button', { name: t('audio.play'), exact: true })
      .first()
      .isEnabled()
  ) {
    await tap(t('audio.play'));
    await page.waitForFunction('document.querySelector("audio").currentTime > 0');
  }
  await tap(t('search.addAsCard'));
  await see(t('editor.savedAs'));
  await shoot('editor');
  await tap(t('audio.record'));
  await page.waitForTimeout(1000);
  await shoot('editor-recording');
  await tap(t('audio.stop'));
  await see(t('audio.own'));
  await tap(t('common.back'));
  await shoot('editor-leaving');
  await tap(t('editor.keepEditing'));
  await tap(t('common.save'));
  await see(t('search.yourCards'));
  await tapText(t('search.inDeck'));
  await shoot('search-definition');
}

async function study({ t, lang, page, pause, restart, see, shoot, tap }: Visitor) {
  async function answer(grade: 'again' | 'good', shot?: string) {
    await pause();
    await tap(t('review.showAnswer'));
    await (shot ? shoot(shot) : pause());
    await page
      .getByText(t(`grades.${grade}`), { exact: true })
      .last()
      .click();
  }

  await tap(t('tabs.home'), 'tab');
  await tap(t('review.title'));
  await page.getByText(t('editor.saved')).waitFor({ state: 'hidden' });
  await shoot('review-front');
  await answer('again', 'review-back');
  await see(t('summary.missed'));
  await shoot('summary');
  await page.getByRole('button', { name: t('retest.title') }).click();
  await answer('good');
  await shoot('retest-end');
  await tap(t('common.done'));
  await restart();
  await see(t('home.caughtUp'));
  await shoot('home-after-restart');
  await assertLeanStart(page, lang);
}

async function deck({ t, dev, page, shoot, tap }: Visitor) {
  await dev('Add a sample deck');
  await shoot('home');
  await tap(t('tabs.deck'), 'tab');
  await shoot('deck');
  await page.mouse.click(160, 200, { delay: 900 });
  await shoot('deck-delete');
  await tap(t('common.delete'));
  await shoot('deck-undo');
  await tap(t('commonWords.title'));
  await shoot('common-words');
  await tap(t('common.back'));
  await tap(t('tabs.stats'), 'tab');
  await shoot('stats');
  await tap(t('tabs.home'), 'tab');
}

async function settings({ t, page, see, shoot, tap, tapText }: Visitor) {
  await tap(t('settings.title'));
  await shoot('settings');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapText(t('backup.export')),
  ]);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapText(t('backup.import')),
  ]);
  await chooser.setFiles(await download.path());
  await see(t('backup.mergeHint'));
  await shoot('import-choice');
  await tap(t('backup.merge'));
  await see(t('backup.imported'));
  await shoot('import-done');
  await tap(t('common.done'));

  const pages = {
    language: t('preferences.language'),
    'reading-aid': t('preferences.readingAid'),
    front: t('settings.front'),
    copies: t('copies.title'),
    erase: t('erase.title'),
    key: t('ai.key.optional'),
    credits: t('credits.title'),
  };
  for (const [name, label] of Object.entries(pages)) {
    await tapText(label);
    await shoot(`settings-${name}`);
    await tap(t('common.back'));
  }
  await tap(t('common.back'));
}

async function tools({ t, dev, see, shoot, tap, tapText, type }: Visitor) {
  await tapText(t('converter.title'));
  await type(t('converter.input'), 'Li2 ho2! Tsia̍h-pá--buē? Guá beh khì Tâi-uân.');
  await shoot('converter');
  await tap(t('common.back'));

  await dev('Save the fake AI key');
  await tapText(t('ai.dictionary.title'));
  await type(t('ai.dictionary.placeholder'), 'tshù');
  await tap(t('ai.dictionary.lookUp'));
  await shoot('ai-notice');
  await tap(t('ai.notice.accept'));
  await see(t('ai.notInDictionary'));
  await shoot('ai-dictionary');
  await tap(t('common.back'));

  await tapText(t('ai.generate.title'));
  await type(t('ai.generate.topicPrompt'), t('topics.home'));
  await shoot('ai-generate');
  await tap(t('ai.generate.suggest'));
  await tap(t('ai.notice.accept'));
  await see(t('ai.notInDictionary'));
  await shoot('ai-drafts');
  await tap(t('common.back'));
  await shoot('ai-drafts-leaving');
  await tap(t('editor.discard'));

  await tapText(t('ai.teacher.title'));
  await type(t('ai.teacher.placeholder'), 'm̄ / bô?');
  await tap(t('ai.teacher.send'));
  await tap(t('ai.notice.accept'));
  await see('我無去');
  await dev('offline');
  await type(t('ai.teacher.placeholder'), 'bē?');
  await tap(t('ai.teacher.send'));
  await see(t('ai.failures.offline'));
  await shoot('ai-teacher');
}

async function recovery({ t, page, restart, see, shoot, tap }: Visitor) {
  // In the browser this loses the deck's file.
  await page.evaluate('localStorage.removeItem("databases/deck.db")');
  await restart();
  await see(t('trouble.damagedTitle'));
  await shoot('deck-damaged');
  await tap(t('trouble.restoreNewest'));
  await see(t('converter.title'));
  await shoot('home-recovered');
}

const PARTS = [onboarding, firstCard, study, deck, settings, tools, recovery];

/** A learner's way through every screen. */
export async function tour(visitor: Visitor) {
  for (const part of PARTS) await part(visitor);
}
