import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton, useSoundsOf } from '@/features/audio';
import { GlossText, useShownGloss, WordLine } from '@/features/dictionary';
import { shortened } from '@/lib/text';
import { space } from '@/theme';
import type { Card } from '../lib';

const WORD_WIDTH = 42;
const GLOSS_WIDTH = 72;

/** A card in a list: its word and its meaning. It fills the line that it is put in. */
export function CardDigest({ card, children }: { card: Card; children?: ReactNode }) {
  const gloss = useShownGloss(card);
  return (
    <View style={styles.digest}>
      <WordLine
        hanzi={shortened(card.hanzi, WORD_WIDTH)}
        tailo={shortened(card.romanTailo, WORD_WIDTH)}
      />
      <GlossText gloss={{ ...gloss, text: shortened(gloss.text, GLOSS_WIDTH) }} size={15} />
      {children}
    </View>
  );
}

export function CardPlayButton({ card }: { card: Card }) {
  return <PlayButton sound={useSoundsOf(card).main} />;
}

const styles = StyleSheet.create({
  digest: { flex: 1, gap: space.hair, alignItems: 'flex-start' },
});
