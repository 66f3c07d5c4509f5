import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';
import { ActionButton, Copy, usePagePadding } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { corner, space, tempo, useScheme } from '@/theme';

export function UndoBar({ onUndo }: { onUndo(): void }) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const bottom = usePagePadding({ inTab: true }).paddingBottom - space.snug;
  useAnnouncement(t('deck.deleted'));

  return (
    <Animated.View
      entering={FadeInDown.duration(tempo.appear)}
      exiting={FadeOutDown.duration(tempo.appear)}
      style={[styles.bar, { bottom, backgroundColor: scheme.text }]}
    >
      <Copy kind="strong" ink="canvasBottom">
        {t('deck.deleted')}
      </Copy>
      <ActionButton emphasis="main" label={t('common.undo')} onPress={onUndo} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: space.base,
    end: space.base,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.snug,
    paddingHorizontal: space.base,
    paddingVertical: space.tight,
    borderRadius: corner.pane,
  },
});
