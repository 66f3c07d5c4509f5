import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GRADES, type Grade } from '@/features/cards/lib';
import { ActionButton, Copy, Tap } from '@/shared/components';
import { corner, LARGE_TEXT, space, useScheme, wash } from '@/theme';

const TILE_HEIGHT = 66;

type Props = {
  revealed: boolean;
  /** Absent in Retest, which moves no interval. */
  intervalAfter?: (grade: Grade) => string;
  onReveal(): void;
  onGrade(grade: Grade): void;
};

/** "Show answer", then the four grades in the same space, so that the card keeps its size. */
export function AnswerButtons({ revealed, intervalAfter, onReveal, onGrade }: Props) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const { fontScale, width } = useWindowDimensions();
  const rows = fontScale > LARGE_TEXT ? 2 : 1;
  const height = rows * TILE_HEIGHT * Math.min(fontScale, LARGE_TEXT) + (rows - 1) * space.tight;
  const fitted = {
    centred: true,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.7,
  };

  if (!revealed) {
    return (
      <ActionButton
        emphasis="main"
        glyph="eye"
        label={t('review.showAnswer')}
        onPress={onReveal}
        style={{ height }}
      />
    );
  }
  return (
    <View style={[styles.tiles, { height }]}>
      {GRADES.map((grade) => {
        const name = t(`grades.${grade}`);
        const interval = intervalAfter?.(grade);
        const colours = { backgroundColor: wash(scheme, grade), borderColor: scheme[grade] };
        return (
          <Tap
            key={grade}
            aria-label={interval ? `${name}, ${interval}` : name}
            onPress={() => onGrade(grade)}
            style={[styles.tile, colours, { flexBasis: rows === 1 ? '20%' : '45%' }]}
          >
            <Copy kind={width < 360 ? 'label' : 'strong'} ink={grade} {...fitted}>
              {name}
            </Copy>
            {interval !== undefined && (
              <Copy kind="tiny" {...fitted}>
                {interval}
              </Copy>
            )}
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: 6 },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 2,
    borderRadius: corner.control,
    borderWidth: 1,
  },
});
