import { useTranslation } from 'react-i18next';
import { Copy, Hanzi, Page, Pane } from '@/shared/components';

/** The names of works and licences are the same in every language. */
const CREDITS = [
  {
    about: 'dictionary',
    works: ['教育部《臺灣台語常用詞辭典》', 'sutian.moe.edu.tw · CC BY-ND 3.0 TW'],
  },
  { about: 'glosses', works: [] },
  {
    about: 'readings',
    works: [
      'CC-CEDICT (MDBG) · CC BY-SA 4.0',
      'pinyin-pro, pinyin-zhuyin · MIT',
      'OpenCC · Apache 2.0',
    ],
  },
  {
    about: 'fonts',
    works: ['Noto Sans, Noto Sans TC, LXGW WenKai · SIL OFL 1.1', 'Feather · MIT'],
  },
] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('credits.title')}>
      {CREDITS.map(({ about, works }) => (
        <Pane key={about} gap="tight">
          <Copy>{t(`credits.${about}`)}</Copy>
          {works.map((work) => (
            <Hanzi key={work} text={work} size={14} ink="quiet" />
          ))}
        </Pane>
      ))}
    </Page>
  );
}
