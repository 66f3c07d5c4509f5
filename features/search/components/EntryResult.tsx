import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { PlayButton } from '@/features/audio';
import { soundOfEntry } from '@/features/audio/lib';
import { GlossLanguage, GlossText, useSpelling, WordLine } from '@/features/dictionary';
import { entryGloss, type DictEntry } from '@/features/dictionary/lib';
import { usePreferences } from '@/features/preferences';
import {
  Column,
  Copy,
  Glyph,
  Hairline,
  Hanzi,
  Line,
  Pane,
  Romanized,
  RoundButton,
  Stamp,
  Tap,
} from '@/shared/components';
import { space } from '@/theme';
import type { FoundEntry } from '../lib';

type Props = FoundEntry & { pickLabel: string; onPick(entry: DictEntry): void };

export const EntryResult = memo(function EntryResult({
  entry,
  isInDeck,
  pickLabel,
  onPick,
}: Props) {
  const { t } = useTranslation();
  const gloss = entryGloss(entry, usePreferences().nativeLang);
  const [isOpen, setOpen] = useRecyclingState(false, [entry.id]);

  return (
    <Pane gap="hair" style={styles.result}>
      <Line gap="tight">
        <Tap aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.summary}>
          <WordLine hanzi={entry.hanzi} tailo={entry.tailo}>
            <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} ink="quiet" />
          </WordLine>
        </Tap>
        <PlayButton sound={soundOfEntry(entry)} />
        <RoundButton
          glyph="plus"
          emphasis={isInDeck ? 'plain' : 'main'}
          label={pickLabel}
          onPress={() => onPick(entry)}
        />
      </Line>
      <Pressable onPress={() => setOpen(!isOpen)} style={styles.gloss}>
        <GlossText gloss={gloss} size={15} />
        <GlossLanguage gloss={gloss} />
        {entry.register && <Stamp label={t(`search.${entry.register}`)} />}
        {isInDeck && <Stamp label={t('search.inDeck')} ink="easy" />}
      </Pressable>
      {isOpen && <Definition entry={entry} />}
    </Pane>
  );
});

function Definition({ entry }: { entry: DictEntry }) {
  const { t } = useTranslation();
  const spell = useSpelling();
  const numbered = (sense: string, index: number) =>
    entry.senses.length > 1 ? `${index + 1}. ${sense}` : sense;

  return (
    <Column gap="hair" style={styles.definition}>
      <Hairline />
      {entry.otherReadings.length > 0 && (
        <>
          <Copy kind="label" ink="quiet">
            {t('search.alsoRead')}
          </Copy>
          <Romanized text={entry.otherReadings.map(spell).join(' / ')} size={16} ink="link" />
        </>
      )}
      <Copy kind="label" ink="quiet">
        {entry.senses.length > 0 ? t('search.definition') : t('search.noDefinition')}
      </Copy>
      {entry.senses.map((sense, index) => (
        <Hanzi key={index} text={numbered(sense, index)} size={15} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  result: { marginBottom: space.tight, padding: space.snug },
  summary: { flex: 1, justifyContent: 'center', paddingHorizontal: space.hair },
  gloss: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.hair,
  },
  definition: { alignItems: 'flex-start', padding: space.hair },
});
