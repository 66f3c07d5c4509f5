import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionButton, Pane, Remark, Waiting } from '@/shared/components';
import type { AiGate } from '../hooks/useAiGate';

/** The wait for an answer, or why there was none. Nothing is retried but by a tap. */
export function RequestStatus({ gate, onRetry }: { gate: AiGate; onRetry(): void }) {
  const { t } = useTranslation();
  if (gate.isSending) return <Waiting label={t('ai.waiting')} />;
  if (!gate.failure) return null;

  return (
    <Pane>
      <Remark text={t(`ai.failures.${gate.failure}`)} />
      {gate.failure === 'keyRejected' && (
        <ActionButton
          glyph="key"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings/ai')}
        />
      )}
      <ActionButton label={t('common.retry')} onPress={() => onRetry()} />
    </Pane>
  );
}
