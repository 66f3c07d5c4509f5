import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseStorage } from '@/features/backup/lib';
import { useDatabase } from '@/features/cards';
import { usePreferencesStore } from '@/features/preferences';
import { useServices } from '@/lib/device';
import { ActionButton, Copy, Field, Page, VERBATIM } from '@/shared/components';
import { useAction } from '@/shared/hooks';

const CONFIRMATION = 'DELETE';

export function EraseScreen() {
  const { t } = useTranslation();
  const db = useDatabase();
  const services = useServices();
  const preferences = usePreferencesStore();
  const queries = useQueryClient();
  const [typed, setTyped] = useState('');

  const erase = useAction(async () => {
    await eraseStorage(db, services);
    queries.clear();
    await preferences.getState().erase();
  }, t('common.failed'));

  return (
    <Page
      title={t('erase.title')}
      footer={
        <ActionButton
          emphasis="danger"
          glyph="trash-2"
          label={t('erase.confirm')}
          busy={erase.busy}
          disabled={typed.normalize('NFKC').trim() !== CONFIRMATION}
          onPress={() => erase.run()}
        />
      }
    >
      <Copy>{t('erase.about')}</Copy>
      <Field
        label={t('erase.prompt', { word: CONFIRMATION })}
        value={typed}
        onChangeText={setTyped}
        {...VERBATIM}
        autoCapitalize="characters"
      />
    </Page>
  );
}
