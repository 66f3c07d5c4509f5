import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasAiKey, usePreferencesStore } from '@/features/preferences';
import { useServices } from '@/lib/device';
import {
  ActionButton,
  Copy,
  Field,
  Glyph,
  Line,
  Page,
  Pane,
  toast,
  VERBATIM,
} from '@/shared/components';
import { useAction } from '@/shared/hooks';

const KEY_PAGE = 'https://aistudio.google.com/apikey';

export function AiKeyScreen() {
  const { t } = useTranslation();
  const { system } = useServices();
  const { saveAiKey, clearAiKey } = usePreferencesStore().getState();
  const hasKey = useHasAiKey();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  // Pasting often brings along spaces and invisible marks.
  const key = typed.replace(/[\s\p{Cf}]/gu, '');

  const save = useAction(async () => {
    const fitsInHeader = /^[!-~]+$/.test(key);
    setError(fitsInHeader ? undefined : t('ai.key.invalid'));
    if (!fitsInHeader) return;
    await saveAiKey(key);
    setTyped('');
    toast(t('ai.key.ready'));
  });
  const clear = useAction(clearAiKey);

  return (
    <Page
      title={t('ai.title')}
      footer={
        <ActionButton
          emphasis="main"
          label={t('common.save')}
          disabled={key === ''}
          onPress={() => save.run()}
        />
      }
    >
      {hasKey && (
        <Pane>
          <Line>
            <Glyph name="check-circle" ink="easy" />
            <Copy kind="strong">{t('ai.key.saved')}</Copy>
          </Line>
          <ActionButton emphasis="danger" label={t('ai.key.clear')} onPress={() => clear.run()} />
        </Pane>
      )}
      <Copy>{t('ai.key.about')}</Copy>
      <ActionButton
        glyph="external-link"
        role="link"
        label={t('ai.key.get')}
        onPress={() => system.openLink(KEY_PAGE)}
      />
      <Field
        label={t('ai.key.label')}
        value={typed}
        onChangeText={setTyped}
        error={error}
        secureTextEntry
        autoComplete="off"
        {...VERBATIM}
      />
      <Copy kind="note" ink="quiet">
        {t('ai.key.storage')}
      </Copy>
      <Copy kind="note" ink="quiet">
        {t('ai.notice.age')} {t('ai.key.regions')}
      </Copy>
    </Page>
  );
}
