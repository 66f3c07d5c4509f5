import { useTranslation } from 'react-i18next';
import { useDatabase, useDeckQuery } from '@/features/cards';
import { usePreferences } from '@/features/preferences';
import { useServices } from '@/lib/device';
import {
  Copy,
  Hanzi,
  Menu,
  MenuItem,
  Page,
  RoundButton,
  toast,
  Unloaded,
} from '@/shared/components';
import { useAction } from '@/shared/hooks';
import { addTopic, readTopics, type TopicProgress } from '../lib/topics';

const SAMPLE_WORDS = 4;

export function CommonWordsScreen() {
  const { t } = useTranslation();
  const topics = useDeckQuery(['topics'], readTopics);
  return (
    <Page title={t('commonWords.title')}>
      <Copy ink="quiet">{t('commonWords.about')}</Copy>
      {topics.data ? (
        <Menu>
          {topics.data.map((progress) => (
            <TopicRow key={progress.topic} {...progress} />
          ))}
        </Menu>
      ) : (
        <Unloaded query={topics} />
      )}
    </Page>
  );
}

function TopicRow({ topic, words, missingCount }: TopicProgress) {
  const { t } = useTranslation();
  const db = useDatabase();
  const services = useServices();
  const { nativeLang: lang } = usePreferences();
  const name = t(`topics.${topic}`);
  const sample = words
    .slice(0, SAMPLE_WORDS)
    .map((word) => word.hanzi)
    .join('・');

  const add = useAction(async () => {
    const added = await addTopic(db, services, { topic, tag: name, lang });
    toast(t('deck.added', { count: added.length }));
  });

  return (
    <MenuItem
      label={name}
      detail={
        <>
          <Hanzi text={sample} size={15} ink="link" />
          <Copy kind="note" ink="quiet">
            {t('commonWords.inDeck', { done: words.length - missingCount, total: words.length })}
          </Copy>
        </>
      }
    >
      <RoundButton
        glyph={missingCount > 0 ? 'plus' : 'check'}
        emphasis={missingCount > 0 ? 'main' : 'plain'}
        label={t('commonWords.add', { topic: name })}
        disabled={missingCount === 0}
        onPress={() => add.run()}
      />
    </MenuItem>
  );
}
