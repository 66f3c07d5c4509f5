import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Copy, Line, Meter, RoundButton } from '@/shared/components';
import { goBack } from '@/shared/navigation';

type Props = { title: string; done: number; left: number; canUndo: boolean; onUndo(): void };

export function SittingBar({ title, done, left, canUndo, onUndo }: Props) {
  const { t } = useTranslation();
  const progress = t('review.progress', { done, total: done + left });
  return (
    <>
      <RoundButton glyph="x" label={t('common.close')} onPress={goBack} />
      <Column gap="hair" fill>
        <Line gap="tight" wrap style={styles.labels}>
          <Copy kind="label" maxFontSizeMultiplier={1.3}>
            {title}
          </Copy>
          <Copy kind="note" ink="quiet" maxFontSizeMultiplier={1.3} aria-hidden>
            {progress}
          </Copy>
        </Line>
        <Meter share={done / Math.max(1, done + left)} label={progress} />
      </Column>
      <RoundButton
        glyph="corner-up-left"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={onUndo}
      />
    </>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between', rowGap: 0 },
});
