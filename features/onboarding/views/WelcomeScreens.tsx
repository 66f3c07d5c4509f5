import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  LanguagePicker,
  ReadingAidPicker,
  RomanizationPicker,
  usePreferences,
  useUpdatePreferences,
} from '@/features/preferences';
import { isChinese } from '@/lib/i18n/languages';
import { ActionButton, Column, Copy, Lantern, Page } from '@/shared/components';

export function WelcomeLanguageScreen() {
  const { t } = useTranslation();
  const { nativeLang } = usePreferences();
  const next = isChinese(nativeLang) ? '/welcome/reading-aid' : '/welcome/romanization';
  return (
    <Page
      scrolls={false}
      bar={
        <>
          <Lantern size={64} />
          <Column gap="hair" fill>
            <Copy kind="title" role="heading" maxFontSizeMultiplier={1.2}>
              {t('welcome.title')}
            </Copy>
            <Copy ink="quiet" maxFontSizeMultiplier={1.3}>
              {t('welcome.language')}
            </Copy>
          </Column>
        </>
      }
      footer={
        <ActionButton
          emphasis="main"
          label={t('common.continue')}
          onPress={() => router.navigate(next)}
        />
      }
    >
      <LanguagePicker />
    </Page>
  );
}

export function WelcomeReadingAidScreen() {
  const { t } = useTranslation();
  return (
    <Page
      title={t('welcome.readingAid')}
      footer={
        <ActionButton
          emphasis="main"
          label={t('common.continue')}
          onPress={() => router.navigate('/welcome/romanization')}
        />
      }
    >
      <Copy ink="quiet">{t('preferences.readingAidHint')}</Copy>
      <ReadingAidPicker choices={['pinyin', 'zhuyin']} />
    </Page>
  );
}

export function WelcomeRomanizationScreen() {
  const { t } = useTranslation();
  const update = useUpdatePreferences();
  return (
    <Page
      title={t('preferences.romanization')}
      footer={
        <ActionButton
          emphasis="main"
          label={t('welcome.start')}
          onPress={() => update({ onboarded: true })}
        />
      }
    >
      <Copy ink="quiet">{t('preferences.romanizationHint')}</Copy>
      <RomanizationPicker />
    </Page>
  );
}
