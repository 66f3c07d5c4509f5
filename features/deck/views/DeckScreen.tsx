import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DECK_KEY, EmptyDeck, openEditor, useDatabase, useDeckQuery } from '@/features/cards';
import { cardTable, type DeckOrder } from '@/features/cards/lib';
import { WordLine } from '@/features/dictionary';
import { useServices } from '@/lib/device';
import { Dialog, Page, RoundButton, Unloaded, usePagePadding } from '@/shared/components';
import { DeckFilters } from '../components/DeckFilters';
import { DeckRow } from '../components/DeckRow';
import { UndoBar } from '../components/UndoBar';
import { useDeckTags } from '../hooks/useDeckTags';
import { useDeletion } from '../hooks/useDeletion';
import { readDeckPage } from '../lib/deckPage';

function useDeckPages(order: DeckOrder, tag: string | null) {
  const db = useDatabase();
  const { clock } = useServices();
  return useInfiniteQuery({
    queryKey: [DECK_KEY, 'pages', order, tag],
    queryFn: async ({ pageParam }) => ({
      ...(await readDeckPage(db, order, tag, pageParam)),
      now: clock.now(),
    }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: ({ pages }) =>
      pages.flatMap(({ cards, now }) => cards.map((card) => ({ ...card, now }))),
    subscribed: useIsFocused(),
  });
}

export function DeckScreen() {
  const { t } = useTranslation();
  const padding = usePagePadding({ inTab: true });
  const [order, setOrder] = useState<DeckOrder>('created');
  const [chosenTag, setTag] = useState<string | null>(null);
  const tags = useDeckTags();
  // A filter ends when the last card with its tag goes.
  const tag = tags.some((other) => other.tag === chosenTag) ? chosenTag : null;
  const pages = useDeckPages(order, tag);
  const cardCount = useDeckQuery(['count'], cardTable.count).data ?? 0;
  const { asked, ask, confirm, deleted, undo } = useDeletion();

  return (
    <Page
      inTab
      scrolls={false}
      title={t('tabs.deck')}
      actions={
        <>
          <RoundButton
            glyph="star"
            label={t('commonWords.title')}
            onPress={() => router.navigate('/common-words')}
          />
          <RoundButton
            glyph="plus"
            emphasis="main"
            label={t('deck.addCard')}
            onPress={() => openEditor()}
          />
        </>
      }
      pinned={
        cardCount > 0 && (
          <DeckFilters
            order={order}
            tag={tag}
            tags={tags}
            cardCount={cardCount}
            onOrder={setOrder}
            onTag={setTag}
          />
        )
      }
    >
      <FlashList
        key={`${order} ${tag}`}
        data={pages.data}
        renderItem={({ item }) => <DeckRow {...item} onDelete={ask} />}
        keyExtractor={({ card }) => card.id}
        onEndReached={() => pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false })}
        contentContainerStyle={padding}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={pages.data ? <EmptyDeck /> : <Unloaded query={pages} />}
      />
      {deleted && <UndoBar key={deleted.card.id} onUndo={() => undo(deleted)} />}
      {asked && (
        <Dialog
          title={t('deck.deleteTitle')}
          actions={[
            { label: t('common.delete'), emphasis: 'danger', onPress: () => confirm(asked) },
          ]}
          onDismiss={() => ask(null)}
        >
          <WordLine hanzi={asked.hanzi} tailo={asked.romanTailo} />
        </Dialog>
      )}
    </Page>
  );
}
