import { useTranslation } from 'react-i18next';
import type { LeaveGuard } from '../hooks/useLeaveGuard';
import { Dialog } from './Dialog';

/** What a screen asks once its guard has held the learner back. */
export function LeaveQuestion({ guard }: { guard: LeaveGuard }) {
  const { t } = useTranslation();
  if (guard.state !== 'asking') return null;
  return (
    <Dialog
      title={t('editor.discardTitle')}
      actions={[{ label: t('editor.discard'), emphasis: 'danger', onPress: guard.leave }]}
      dismissLabel={t('editor.keepEditing')}
      onDismiss={guard.stay}
    />
  );
}
