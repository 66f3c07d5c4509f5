import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/features/preferences';
import { Stamp } from '@/shared/components';
import type { Gloss } from '../lib';

/** Names the language of a dictionary gloss that isn't in the learner's own. */
export function GlossLanguage({ gloss }: { gloss: Gloss }) {
  const { t } = useTranslation();
  const { nativeLang } = usePreferences();
  return gloss.lang === nativeLang ? null : <Stamp label={t(`languages.${gloss.lang}`)} />;
}
