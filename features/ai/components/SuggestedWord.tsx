import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlossText, WordLine } from '@/features/dictionary';
import { usePreferences } from '@/features/preferences';
import { Column, Stamp } from '@/shared/components';
import type { AiWord } from '../lib/tasks';
import type { Verified } from '../lib/verify';

export function SuggestedWord({ word, entry, isInDeck }: Verified<AiWord>) {
  const { t } = useTranslation();
  const { nativeLang } = usePreferences();
  return (
    <Column gap="hair" fill style={styles.word}>
      <WordLine hanzi={word.hanzi} tailo={word.romanTailo} />
      <GlossText gloss={{ text: word.gloss, lang: nativeLang }} size={15} />
      {!entry && <Stamp label={t('ai.notInDictionary')} ink="hard" />}
      {isInDeck && <Stamp label={t('search.inDeck')} ink="easy" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  word: { alignItems: 'flex-start' },
});
