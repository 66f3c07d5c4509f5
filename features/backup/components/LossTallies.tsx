import { useTranslation } from 'react-i18next';
import { Column, Copy, Tally } from '@/shared/components';
import type { Loss } from '../lib/incomingDeck';

export function LossTallies({ heading, loss }: { heading: string; loss: Loss }) {
  const { t } = useTranslation();
  return (
    <Column gap="hair">
      <Copy kind="strong">{heading}</Copy>
      <Tally label={t('backup.removedCards')} count={loss.removedCards} />
      <Tally label={t('backup.changedCards')} count={loss.changedCards} />
      <Tally label={t('backup.removedReviews')} count={loss.reviews} />
    </Column>
  );
}
