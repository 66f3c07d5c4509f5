import { useTranslation } from 'react-i18next';
import {
  LanguagePicker,
  ReadingAidPicker,
  RomanizationPicker,
  usePreferences,
  useUpdatePreferences,
} from '@/features/preferences';
import { REVIEW_FRONTS } from '@/features/preferences/lib';
import { READING_AIDS } from '@/lib/i18n/languages';
import { Copy, Menu, MenuOption, Page } from '@/shared/components';

export function LanguageScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('preferences.language')} scrolls={false}>
      <LanguagePicker />
    </Page>
  );
}

export function ReadingAidScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('preferences.readingAid')}>
      <Copy ink="quiet">{t('preferences.readingAidHint')}</Copy>
      <ReadingAidPicker choices={READING_AIDS} />
    </Page>
  );
}

export function RomanizationScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('preferences.romanization')}>
      <Copy ink="quiet">{t('preferences.romanizationHint')}</Copy>
      <RomanizationPicker />
    </Page>
  );
}

export function ReviewFrontScreen() {
  const { t } = useTranslation();
  const { reviewFront } = usePreferences();
  const update = useUpdatePreferences();
  return (
    <Page title={t('settings.front')}>
      <Menu>
        {REVIEW_FRONTS.map((front) => (
          <MenuOption
            key={front}
            label={t(`settings.fronts.${front}`)}
            detail={t(`settings.frontHints.${front}`)}
            checked={front === reviewFront}
            onPress={() => update({ reviewFront: front })}
          />
        ))}
      </Menu>
    </Page>
  );
}
