import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ActionButton, Column, Dialog, Meter, Remark, Tally } from '@/shared/components';
import type { Transfer } from '../hooks/useTransfer';
import type { BackupProblem } from '../lib/problems';
import { LossTallies } from './LossTallies';

function describe(problem: BackupProblem | null, t: TFunction): string {
  if (!problem) return t('common.failed');
  if (problem.kind === 'badField') return t('backup.problems.badField', { field: problem.field });
  if (problem.kind === 'badRecord') {
    const { list, position, field } = problem;
    return t(`backup.badRecord.${list}`, { position, field });
  }
  return t(`backup.problems.${problem.kind}`);
}

/** Every step is the same `Dialog`, because iOS can't open one while another is closing. */
export function TransferDialog({ transfer: { step, close } }: { transfer: Transfer }) {
  const { t } = useTranslation();

  switch (step?.name) {
    case undefined:
      return null;
    case 'working':
      return (
        <Dialog title={t(`backup.working.${step.job}`)}>
          <Meter share={step.share} label={t(`backup.working.${step.job}`)} />
        </Dialog>
      );
    case 'choosing':
      return (
        <Dialog
          title={t('backup.clashTitle', { count: step.staged.clashCount })}
          body={t('backup.mergeHint')}
          actions={[
            {
              label: t('backup.replace'),
              emphasis: 'danger',
              onPress: () => step.choose('replace'),
            },
          ]}
          onDismiss={() => step.choose(null)}
        >
          <ActionButton
            emphasis="main"
            label={t('backup.merge')}
            onPress={() => step.choose('merge')}
          />
          <LossTallies heading={t('backup.replaceHint')} loss={step.staged.lossIfReplaced} />
        </Dialog>
      );
    case 'imported':
      return (
        <Dialog title={t('backup.imported')} dismissLabel={t('common.done')} onDismiss={close}>
          <Column gap="hair">
            <Tally label={t('backup.added')} count={step.counts.added} />
            <Tally label={t('backup.updated')} count={step.counts.updated} />
            <Tally label={t('backup.kept')} count={step.counts.kept} />
          </Column>
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog
          title={t(`backup.failed.${step.job}`)}
          body={t('backup.unchanged')}
          dismissLabel={t('common.close')}
          onDismiss={close}
        >
          <Remark text={describe(step.problem, t)} />
        </Dialog>
      );
  }
}
