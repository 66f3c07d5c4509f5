import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton, Copy, Frost } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { corner, space, useScheme } from '@/theme';
import type { ConsentQuestion } from '../hooks/useAiGate';
import { RequestContents } from './RequestContents';

const SNAP_POINTS = ['92%'];

// The library labels its backdrop and handle in English, so they are kept from screen readers.
function Scrim(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityLabel=""
    />
  );
}

function Grip() {
  return <View style={[styles.grip, { backgroundColor: useScheme().fieldEdge }]} />;
}

function Ground({ style }: BottomSheetBackgroundProps) {
  return <Frost style={[style, styles.ground, { backgroundColor: useScheme().raised }]} />;
}

/** Every way of closing it but Accept is a refusal. */
export function ConsentSheet({ task, answer }: ConsentQuestion) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { feature } = task.request;
  const decline = () => answer(false);
  usePreventRemove(true, decline);
  useAnnouncement(t('ai.notice.title'));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomSheet
      accessible={false}
      accessibilityLabel=""
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      topInset={insets.top}
      onClose={decline}
      backdropComponent={Scrim}
      backgroundComponent={Ground}
      handleComponent={Grip}
    >
      <BottomSheetScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.roomy }]}
      >
        <Copy kind="title" role="heading">
          {t('ai.notice.title')}
        </Copy>
        <Copy>{t('ai.notice.intro')}</Copy>
        <RequestContents task={task} />
        <Copy>{t('ai.notice.terms')}</Copy>
        <Copy>{t('ai.notice.age')}</Copy>
        <Copy kind="note" ink="quiet">
          {`${t(`ai.${feature}.title`)} · ${t(`ai.${feature}.about`)}\n${t('ai.notice.once')}`}
        </Copy>
        <ActionButton emphasis="main" label={t('ai.notice.accept')} onPress={() => answer(true)} />
        <ActionButton label={t('ai.notice.decline')} onPress={decline} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  ground: { borderTopStartRadius: corner.sheet, borderTopEndRadius: corner.sheet },
  grip: { width: 40, height: 4, borderRadius: 2, alignSelf: 'center', margin: space.snug },
  content: { gap: space.snug, paddingHorizontal: space.roomy },
});
