import { useTranslation } from 'react-i18next';
import { useDatabase, useDeckQuery } from '@/features/cards';
import type { Topic } from '@/features/dictionary/lib';
import { usePreferences } from '@/features/preferences';
import { useServices } from '@/lib/device';
import { Copy, Menu, Page, toast, Unloaded } from '@/shared/components';
import { useAction } from '@/shared/hooks';
import { TopicRow } from '../components/TopicRow';
import { addTopic, readTopics } from '../lib/topics';

export function CommonWordsScreen() {
  const { t } = useTranslation();
  const db = useDatabase();
  const services = useServices();
  const { nativeLang: lang } = usePreferences();
  const topics = useDeckQuery(['topics'], readTopics);

  const add = useAction(async (topic: Topic) => {
    const added = await addTopic(db, services, { topic, tag: t(`topics.${topic}`), lang });
    toast(t('deck.added', { count: added.length }));
    await topics.refetch();
  });

  return (
    <Page title={t('commonWords.title')}>
      <Copy ink="quiet">{t('commonWords.about')}</Copy>
      {topics.data ? (
        <Menu>
          {topics.data.map((progress) => (
            <TopicRow key={progress.topic} {...progress} onAdd={() => add.run(progress.topic)} />
          ))}
        </Menu>
      ) : (
        <Unloaded query={topics} />
      )}
    </Page>
  );
}
