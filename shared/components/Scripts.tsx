import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useServices } from '@/lib/device';
import { FONTS } from '@/lib/fonts';
import type { LanguageTag, ReadingAid } from '@/lib/i18n/languages';
import { annotate, type Piece } from '@/lib/mandarin';
import { hasHanzi } from '@/lib/text';
import type { Ink } from '@/theme';
import { Copy } from './Copy';

type Props = { text: string; size: number; ink?: Ink; centred?: boolean };

/** Taiwanese and Mandarin run left to right in every interface. */
const leftToRight = (fontFamily: string | undefined, fontSize: number) =>
  ({ fontFamily, fontSize, writingDirection: 'ltr' }) as const;

export function Romanized({ text, size, ...rest }: Props & { selectable?: boolean }) {
  return (
    <Copy style={leftToRight(FONTS.romanization, size)} {...rest}>
      {text}
    </Copy>
  );
}

const patterns: Record<string, RegExp> = {};

/** Compiled once, since a gloss with a reading aid asks for it twice a character. */
function otherFontRuns(rareHanzi: string): RegExp {
  patterns[rareHanzi] ??= new RegExp(
    `([${rareHanzi}]+|[A-Za-z\u00c0-\u024f\u0300-\u036f\u1e00-\u1effⁿ]+)`,
    'u',
  );
  return patterns[rareHanzi];
}

/** Hanzi in Taiwan's forms. Rare ones and any romanization among them get the fonts they need. */
export function Hanzi({ text, size, ...rest }: Props) {
  const { rareHanzi } = useServices().dictionaryAssets;
  const runs = text.split(otherFontRuns(rareHanzi));
  const fontOf = (run: string) => (hasHanzi(run) ? FONTS.rareHanzi : FONTS.romanization);

  return (
    <Copy style={leftToRight(FONTS.hanzi, size)} {...rest}>
      {runs.map((run, index) =>
        index % 2 === 0 ? (
          run
        ) : (
          <Text key={index} style={{ fontFamily: fontOf(run) }}>
            {run}
          </Text>
        ),
      )}
    </Copy>
  );
}

/** Simplified text takes the system font, since the bundled one has Taiwan's forms. */
function Simplified({ text, size, ...rest }: Props) {
  return (
    <Copy style={leftToRight(undefined, size)} {...rest}>
      {text}
    </Copy>
  );
}

type AnnotatedProps = Props & { aid: ReadingAid; reader: LanguageTag };

/** Mandarin with pinyin or zhuyin over each character. It wraps like text. */
export function Annotated({ text, aid, reader, size, ink, centred }: AnnotatedProps) {
  const Characters = reader === 'zh-Hans' ? Simplified : Hanzi;
  const groups = useMemo(
    () => (aid === 'none' ? null : unbreakableGroups(annotate(text, aid, reader))),
    [text, aid, reader],
  );
  if (!groups) return <Characters text={text} size={size} ink={ink} centred={centred} />;

  return (
    <View
      accessible
      aria-label={text}
      style={[styles.flow, { direction: 'ltr' }, centred && styles.centred]}
    >
      {groups.map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {group.map((piece, index) => (
            <View key={index} style={styles.piece}>
              {piece.reading !== undefined && (
                <View style={styles.reading}>
                  <Hanzi text={piece.reading} size={Math.max(10, size * 0.5)} ink="quiet" />
                </View>
              )}
              <Characters text={piece.text} size={size} ink={ink} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** A line may break between Hanzi and between words, but not before closing punctuation. */
function unbreakableGroups(pieces: Piece[]): Piece[][] {
  const groups: Piece[][] = [];
  for (const { text, reading } of pieces) {
    for (const word of text.replace(/\s+/g, ' ').split(/(?<=[ 、，。；])/)) {
      const previous = /^[、，。；：！？）」』]/.test(word) ? groups.at(-1) : undefined;
      if (previous) previous.push({ text: word });
      else groups.push([{ text: word, reading }]);
    }
  }
  return groups;
}

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', maxWidth: '100%' },
  centred: { justifyContent: 'center' },
  group: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  piece: { alignItems: 'center', flexShrink: 1 },
  reading: { paddingHorizontal: 2 },
});
