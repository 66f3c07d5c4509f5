import { coreGloss, coreWords } from '@/features/dictionary/lib';
import { createI18n } from '@/lib/i18n';
import { isChinese, LANGUAGE_TAGS } from '@/lib/i18n/languages';
import { fill, firstLaunch, screen, tap } from '@/test/app';

it('lists 34 languages, each over its name in the current one', async () => {
  await firstLaunch('de-AT');

  expect(screen.getAllByRole('radio')).toHaveLength(34);
  expect(screen.getByRole('radio', { name: /日本語/ })).toHaveTextContent(/^日本語Japanisch/);
});

it('filters the list, whatever accents are typed', async () => {
  await firstLaunch('en-US');

  await fill({ 'Find a language': 'tieng' });

  expect(screen.getByRole('radio')).toHaveTextContent(/Tiếng Việt/);
});

it('switches the language at a tap', async () => {
  await firstLaunch('en-US');

  await tap(/Deutsch/);

  expect(screen.getByText('Weiter')).toBeOnTheScreen();
});

it('turns right-to-left at once for Arabic', async () => {
  await firstLaunch('en-US');

  await tap(/العربية/);

  expect(screen.root).toHaveStyle({ direction: 'rtl' });
});

it.each(LANGUAGE_TAGS)(
  'takes a speaker of %s to a graded card with a gloss in that language',
  async (lang) => {
    const { t } = createI18n(lang);
    const gloss = coreGloss(coreWords()[0].id, lang).text;
    const steps = isChinese(lang)
      ? [t('common.continue'), t('common.continue')]
      : [t('common.continue')];
    const phone = await firstLaunch(lang);

    await tap(...steps, t('welcome.start'), t('commonWords.title'));
    await tap(t('commonWords.add', { topic: t('topics.greetings') }), t('common.back'));
    await tap(t('review.title'), t('review.showAnswer'));
    expect(screen.queryByText(gloss) ?? screen.getByLabelText(gloss)).toBeOnTheScreen();

    await tap(`${t('grades.good')}, ${t('time.days', { count: 1 })}`);
    expect(await phone.logs()).toMatchObject([{ grade: 'good' }]);
  },
);
