import { useTranslation } from 'react-i18next';
import { useDatabase } from '@/features/cards';
import { addCards, type NewCard } from '@/features/cards/lib';
import { usePreferences } from '@/features/preferences';
import { useServices } from '@/lib/device';
import { Notice, Page, toast } from '@/shared/components';
import { useAction } from '@/shared/hooks';
import { ConsentSheet } from '../components/ConsentSheet';
import { DraftPicker } from '../components/DraftPicker';
import { GenerateForm } from '../components/GenerateForm';
import { useWordRequest } from '../hooks/useWordRequest';
import { draftsTask, type AiWord } from '../lib/tasks';
import type { Verified } from '../lib/verify';

export function GenerateScreen() {
  const { t } = useTranslation();
  const db = useDatabase();
  const services = useServices();
  const preferences = usePreferences();
  const { gate, words, request, clear } = useWordRequest<AiWord>();

  const toCard = ({ word, entry }: Verified<AiWord>): NewCard => ({
    ...word,
    glossLang: preferences.nativeLang,
    notes: '',
    tags: [],
    dictEntryId: entry?.id ?? null,
    userAudioPath: null,
    source: 'ai',
  });

  const add = useAction(async (chosen: Verified<AiWord>[]) => {
    await addCards(db, services, chosen.map(toCard));
    toast(t('deck.added', { count: chosen.length }));
    clear();
  });

  if (words && words.length > 0) {
    return <DraftPicker drafts={words} isSaving={add.busy} onAdd={add.run} onCancel={clear} />;
  }
  return (
    <Page
      title={t('ai.generate.title')}
      cover={gate.question && <ConsentSheet {...gate.question} />}
    >
      <GenerateForm gate={gate} onGenerate={(source) => request(draftsTask(source, preferences))} />
      {words?.length === 0 && <Notice glyph="feather" title={t('search.noMatch')} />}
    </Page>
  );
}
