import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FlipInEasyY } from 'react-native-reanimated';
import { openEditor } from '@/features/cards';
import type { Card } from '@/features/cards/lib';
import { Frost, RoundButton } from '@/shared/components';
import { corner, space, tempo, useScheme } from '@/theme';
import { CardBack, CardFront } from './CardFaces';

type Props = { card: Card; revealed: boolean; onReveal(): void };

/** Only the side on show exists, so the other can neither flash nor be read out. */
export function Flashcard({ card, revealed, onReveal }: Props) {
  return (
    <Animated.View
      key={revealed ? 'back' : 'front'}
      entering={revealed ? FlipInEasyY.duration(tempo.turn) : undefined}
      style={styles.frame}
    >
      <Frost style={styles.card}>
        <ScrollView contentContainerStyle={styles.scroller}>
          {/* Screen readers reach what is inside, and have the "Show answer" button. */}
          <Pressable accessible={false} onPress={onReveal} style={styles.face}>
            {revealed ? <CardBack card={card} /> : <CardFront card={card} />}
          </Pressable>
        </ScrollView>
        {revealed && <EditButton card={card} />}
      </Frost>
    </Animated.View>
  );
}

function EditButton({ card }: { card: Card }) {
  const { t } = useTranslation();
  return (
    <View style={[styles.corner, { backgroundColor: useScheme().raised }]}>
      <RoundButton
        glyph="edit-2"
        emphasis="link"
        label={t('editor.editTitle')}
        onPress={() => openEditor({ id: card.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: space.base, marginTop: space.hair },
  card: { flex: 1, borderRadius: corner.flashcard },
  scroller: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.snug,
    paddingHorizontal: space.roomy,
    paddingVertical: space.vast,
  },
  corner: {
    position: 'absolute',
    top: 0,
    alignSelf: 'flex-end',
    margin: space.tight,
    borderRadius: corner.flashcard,
  },
});
