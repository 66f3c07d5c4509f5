import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton, useSoundsOf } from '@/features/audio';
import { GlossText, useShownGloss, WordLine } from '@/features/dictionary';
import { space } from '@/theme';
import type { Card } from '../lib';

/** A card in a list: its word and its meaning. It fills the line that it is put in. */
export function CardDigest({ card, children }: { card: Card; children?: ReactNode }) {
  return (
    <View style={styles.digest}>
      <WordLine hanzi={card.hanzi} tailo={card.romanTailo} />
      <GlossText gloss={useShownGloss(card)} size={15} />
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
