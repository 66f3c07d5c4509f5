import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlossText, WordLine } from '@/features/dictionary';
import { coreGloss, type CoreWord } from '@/features/dictionary/lib';
import { usePreferences } from '@/features/preferences';
import { Column, Copy, Glyph, Hanzi, Line, RoundButton, Tap } from '@/shared/components';
import { space } from '@/theme';
import type { TopicProgress } from '../lib/topics';

const SAMPLE_WORDS = 4;

/** A topic, which opens to list its words. */
export function TopicRow({ topic, words, missingCount, onAdd }: TopicProgress & { onAdd(): void }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const name = t(`topics.${topic}`);
  const sample = words
    .slice(0, SAMPLE_WORDS)
    .map((word) => word.hanzi)
    .join('・');

  return (
    <Column style={styles.row}>
      <Line>
        <Tap aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.summary}>
          <Line gap="hair" style={styles.name}>
            <Copy kind="strong">{name}</Copy>
            <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} ink="quiet" />
          </Line>
          <Hanzi text={sample} size={15} ink="link" />
          <Copy kind="note" ink="quiet">
            {t('commonWords.inDeck', { done: words.length - missingCount, total: words.length })}
          </Copy>
        </Tap>
        <RoundButton
          glyph={missingCount > 0 ? 'plus' : 'check'}
          emphasis={missingCount > 0 ? 'main' : 'plain'}
          label={t('commonWords.add', { topic: name })}
          disabled={missingCount === 0}
          onPress={onAdd}
        />
      </Line>
      {isOpen && words.map((word) => <TopicWord key={word.id} {...word} />)}
    </Column>
  );
}

function TopicWord({ id, hanzi, tailo }: CoreWord) {
  const gloss = coreGloss(id, usePreferences().nativeLang);
  return (
    <View style={styles.word}>
      <WordLine hanzi={hanzi} tailo={tailo} size={18} />
      {gloss && <GlossText gloss={gloss} size={14} ink="quiet" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.base, paddingVertical: space.snug },
  summary: { flex: 1, gap: 2, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
  word: { alignItems: 'flex-start' },
});
