import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TransferDialog, useTransfer } from '@/features/backup';
import { useHasAiKey, usePreferences } from '@/features/preferences';
import { LANGUAGES } from '@/lib/i18n/languages';
import { Copy, Menu, MenuLink, Page } from '@/shared/components';
import { NewCardLimit } from '../components/NewCardLimit';

const open = (page: string) => () => router.navigate(`/settings/${page}`);

export function SettingsScreen() {
  const { t } = useTranslation();
  const { nativeLang, readingAid, romanization, reviewFront } = usePreferences();
  const hasAiKey = useHasAiKey();
  const transfer = useTransfer();

  return (
    <Page title={t('settings.title')}>
      <Menu>
        <MenuLink
          glyph="globe"
          label={t('preferences.language')}
          detail={LANGUAGES.find(({ tag }) => tag === nativeLang)?.name}
          onPress={open('language')}
        />
        <MenuLink
          glyph="eye"
          label={t('preferences.readingAid')}
          detail={t(`preferences.aids.${readingAid}`)}
          onPress={open('reading-aid')}
        />
        <MenuLink
          glyph="type"
          label={t('preferences.romanization')}
          detail={t(`preferences.systems.${romanization}`)}
          onPress={open('romanization')}
        />
      </Menu>
      <Menu title={t('settings.study')}>
        <NewCardLimit />
        <MenuLink
          glyph="layers"
          label={t('settings.front')}
          detail={t(`settings.fronts.${reviewFront}`)}
          onPress={open('front')}
        />
      </Menu>
      <Menu title={t('settings.data')}>
        <MenuLink
          glyph="upload"
          label={t('backup.export')}
          detail={t('backup.exportHint')}
          onPress={transfer.startExport}
        />
        <MenuLink
          glyph="download"
          label={t('backup.import')}
          detail={t('backup.importHint')}
          onPress={transfer.startImport}
        />
        <MenuLink glyph="clock" label={t('copies.title')} onPress={open('copies')} />
        <MenuLink glyph="trash-2" ink="danger" label={t('erase.title')} onPress={open('erase')} />
      </Menu>
      <Menu>
        <MenuLink
          glyph="key"
          label={t('ai.title')}
          detail={hasAiKey ? t('ai.key.saved') : t('ai.key.optional')}
          onPress={open('ai')}
        />
        <MenuLink glyph="heart" label={t('credits.title')} onPress={open('credits')} />
      </Menu>
      <Copy kind="note" ink="quiet" centred>
        {t('settings.privacy')}
      </Copy>
      <TransferDialog transfer={transfer} />
    </Page>
  );
}
