import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '@/features/preferences';
import { isChinese } from '@/lib/i18n/languages';
import { hasHanzi } from '@/lib/text';
import { Annotated, Copy, Hanzi, Romanized } from '@/shared/components';
import { space, type Ink } from '@/theme';
import { useShownWord } from '../hooks/useDictionary';
import type { Gloss } from '../lib';

type WordProps = { hanzi: string; tailo: string; size?: number; children?: ReactNode };

/** A word on one line: its Hanzi, then its reading in the chosen system. */
export function WordLine({ hanzi, tailo, size = 22, children }: WordProps) {
  const { headword, reading } = useShownWord(hanzi, tailo);
  return (
    <View style={styles.word}>
      <Hanzi text={headword} size={size} />
      {reading !== '' && <Romanized text={reading} size={16} ink="link" />}
      {children}
    </View>
  );
}

type GlossProps = { gloss: Gloss; size?: number; ink?: Ink; centred?: boolean };

/** A meaning. If it is Mandarin it gets the learner's reading aid. */
export function GlossText({ gloss, size = 16, ...rest }: GlossProps) {
  const { readingAid, nativeLang } = usePreferences();
  const mayBeMandarin = isChinese(gloss.lang) || (readingAid !== 'none' && gloss.lang !== 'ja');

  if (mayBeMandarin && hasHanzi(gloss.text)) {
    return (
      <Annotated text={gloss.text} aid={readingAid} reader={nativeLang} size={size + 1} {...rest} />
    );
  }
  return (
    <Copy style={{ fontSize: size, writingDirection: 'auto' }} {...rest}>
      {gloss.text}
    </Copy>
  );
}

const styles = StyleSheet.create({
  word: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.tight,
  },
});
