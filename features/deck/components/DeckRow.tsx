import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CardDigest, openEditor } from '@/features/cards';
import type { Card, ListedCard } from '@/features/cards/lib';
import { useDirection, useFormats } from '@/lib/i18n';
import { Copy, Glyph, Line, Pane, Stamp, Tap } from '@/shared/components';
import { corner, space, useScheme, wash } from '@/theme';

type Props = ListedCard & { now: Date; onDelete(card: Card): void };

function DueDate({ state, dueAt, now }: Omit<Props, 'card' | 'onDelete'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (state === 'new') return <Stamp label={t('states.new')} ink="good" />;
  if (dueAt <= now.toISOString()) return <Stamp label={t('home.due')} ink="link" />;
  return (
    <Copy kind="note" ink="quiet">
      {formats.upcoming(dueAt, now)}
    </Copy>
  );
}

export const DeckRow = memo(function DeckRow({ card, onDelete, ...due }: Props) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const direction = useDirection();
  const swipeable = useRef<SwipeableMethods>(null);

  const renderBin = () => (
    <View style={[styles.bin, { backgroundColor: wash(scheme, 'danger') }]}>
      <Glyph name="trash-2" ink="danger" />
    </View>
  );

  // Swipeable mismeasures in a right-to-left layout, so only what is inside it is turned.
  return (
    <View style={[styles.row, { direction: 'ltr' }]}>
      <Swipeable
        ref={swipeable}
        renderLeftActions={direction === 'rtl' ? renderBin : undefined}
        renderRightActions={direction === 'ltr' ? renderBin : undefined}
        onSwipeableWillOpen={() => {
          swipeable.current?.close();
          onDelete(card);
        }}
      >
        <Tap
          style={[styles.face, { direction, backgroundColor: scheme.canvasBottom }]}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(card)}
          onLongPress={() => onDelete(card)}
          onPress={() => openEditor({ id: card.id })}
        >
          <Pane style={styles.pane}>
            <CardDigest card={card}>
              {card.tags.length > 0 && (
                <Line gap="hair" wrap style={styles.tags}>
                  {card.tags.map((tag) => (
                    <Stamp key={tag} label={tag} />
                  ))}
                </Line>
              )}
            </CardDigest>
            <View style={styles.due}>
              <DueDate {...due} />
            </View>
          </Pane>
        </Tap>
      </Swipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: space.tight },
  face: { borderRadius: corner.pane },
  pane: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: space.snug },
  tags: { maxWidth: '100%' },
  due: { maxWidth: '40%', paddingTop: 6 },
  bin: { width: 80, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pane },
});
