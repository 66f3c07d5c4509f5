import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openEditor } from '@/features/cards';
import type { DictEntry } from '@/features/dictionary/lib';
import { Page, QueryBox } from '@/shared/components';
import { Results } from '../components/Results';
import { fieldForQuery } from '../lib/fieldForQuery';

const makeCardOf = (entry: DictEntry) => openEditor({ entryId: entry.id });

export function SearchScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Page
      inTab
      scrolls={false}
      title={t('tabs.search')}
      pinned={<QueryBox label={t('search.placeholder')} value={typed} onChangeText={setTyped} />}
    >
      <Results
        inTab
        typed={typed}
        pickLabel={t('search.addAsCard')}
        onPick={makeCardOf}
        onMakeCard={() => openEditor(fieldForQuery(typed))}
      />
    </Page>
  );
}
