import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlayButton, usePlay, useSoundsOf } from '@/features/audio';
import type { Sound } from '@/features/audio/lib';
import type { Card } from '@/features/cards/lib';
import {
  GlossLanguage,
  GlossText,
  useShownGloss,
  useShownWord,
  useSpelling,
} from '@/features/dictionary';
import { usePreferences } from '@/features/preferences';
import { characterCount } from '@/lib/text';
import { Column, Copy, Hairline, Hanzi, Line, Pill, Romanized, Stamp } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { maskHeadword } from '../lib/maskHeadword';

type Props = { card: Card };

function headwordSize(hanzi: string, largest: number): number {
  return Math.max(22, Math.min(largest, 220 / characterCount(hanzi)));
}

const lineSize = (text: string) => (text.length > 40 ? 17 : 24);

function SpokenWord({ card, largest }: Props & { largest: number }) {
  const { t } = useTranslation();
  const { headword, reading } = useShownWord(card.hanzi, card.romanTailo);
  const { own, ministry, main } = useSoundsOf(card);
  const play = usePlay();
  return (
    <>
      <Column gap="hair" style={styles.word}>
        <Hanzi text={headword} size={headwordSize(headword, largest)} centred />
        {reading !== '' && <Romanized text={reading} size={lineSize(reading)} ink="link" centred />}
      </Column>
      <PlayButton sound={main} size={52} prominent />
      {own && ministry && (
        <Pill glyph="book-open" label={t('audio.ministry')} onPress={() => play(ministry)} />
      )}
    </>
  );
}

function WordFront({ card }: Props) {
  useAnnouncement(`${card.hanzi} ${useSpelling()(card.romanTailo)}`);
  return <SpokenWord card={card} largest={76} />;
}

function SoundAlone({ sound }: { sound: Sound }) {
  const { t } = useTranslation();
  const play = usePlay();
  const playAtOnce = useEffectEvent(() => void play(sound));
  useEffect(() => playAtOnce(), []);
  return (
    <>
      <PlayButton sound={sound} size={96} prominent />
      <Copy ink="quiet" centred>
        {t('review.listenPrompt')}
      </Copy>
    </>
  );
}

function ListeningFront({ card }: Props) {
  const { main, isLoading } = useSoundsOf(card);
  if (main) return <SoundAlone sound={main} />;
  return isLoading ? null : <WordFront card={card} />;
}

function MeaningFront({ card }: Props) {
  const gloss = maskHeadword(useShownGloss(card), card.hanzi);
  useAnnouncement(gloss.text);
  return <GlossText gloss={gloss} size={lineSize(gloss.text) + 3} centred />;
}

const FRONTS = { word: WordFront, listening: ListeningFront, meaning: MeaningFront };

export function CardFront({ card }: Props) {
  const Front = FRONTS[usePreferences().reviewFront];
  return <Front card={card} />;
}

export function CardBack({ card }: Props) {
  const gloss = useShownGloss(card);
  useAnnouncement(`${card.hanzi} ${useSpelling()(card.romanTailo)}: ${gloss.text}`);
  return (
    <>
      <SpokenWord card={card} largest={52} />
      <Hairline />
      <GlossText gloss={gloss} size={lineSize(gloss.text)} centred />
      {card.notes !== '' && (
        <Copy ink="quiet" centred style={styles.notes}>
          {card.notes}
        </Copy>
      )}
      <Line gap="tight" wrap style={styles.tags}>
        {card.glossFromDictionary && <GlossLanguage gloss={gloss} />}
        {card.tags.map((tag) => (
          <Stamp key={tag} label={tag} />
        ))}
      </Line>
    </>
  );
}

const styles = StyleSheet.create({
  word: { alignSelf: 'stretch' },
  notes: { writingDirection: 'auto' },
  tags: { justifyContent: 'center', maxWidth: '100%' },
});
