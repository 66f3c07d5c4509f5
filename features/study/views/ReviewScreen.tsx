import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/features/preferences';
import { useParams } from '@/shared/navigation';
import { retestMode, reviewMode } from '../lib';
import { SittingScreen } from './SittingScreen';

export function ReviewScreen() {
  const { t } = useTranslation();
  const { tag } = useParams<{ tag?: string }>();
  const { newPerDay } = usePreferences();
  return <SittingScreen title={tag ?? t('review.title')} mode={reviewMode(newPerDay, tag)} />;
}

export function RetestScreen() {
  const { t } = useTranslation();
  return <SittingScreen title={t('retest.title')} mode={retestMode} />;
}
