import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardDigest, CardPlayButton, openEditor } from '@/features/cards';
import type { Card } from '@/features/cards/lib';
import { useDictionaryReady } from '@/features/dictionary';
import type { DictEntry } from '@/features/dictionary/lib';
import {
  ActionButton,
  Caption,
  Column,
  Line,
  Notice,
  Pane,
  Tap,
  Unloaded,
  usePagePadding,
  Waiting,
} from '@/shared/components';
import { space } from '@/theme';
import { useSearch } from '../hooks/useSearch';
import { RESULTS_A_PAGE, type FoundEntry } from '../lib';
import { EntryResult } from './EntryResult';

type Row =
  | { kind: 'heading'; group: 'yourCards' | 'dictionary' }
  | { kind: 'card'; card: Card }
  | ({ kind: 'entry' } & FoundEntry);

function rowsOf(cards: Card[], entries: FoundEntry[]): Row[] {
  const rows: Row[] = [];
  if (cards.length > 0) rows.push({ kind: 'heading', group: 'yourCards' });
  for (const card of cards) rows.push({ kind: 'card', card });
  if (entries.length > 0) rows.push({ kind: 'heading', group: 'dictionary' });
  for (const found of entries) rows.push({ kind: 'entry', ...found });
  return rows;
}

function keyOf(row: Row): string {
  if (row.kind === 'heading') return row.group;
  return row.kind === 'card' ? `card ${row.card.id}` : row.entry.id;
}

type Props = {
  typed: string;
  /** The tab lists the learner's cards too. The editor's picker lists only the dictionary. */
  inTab?: boolean;
  pickLabel: string;
  onPick(entry: DictEntry): void;
  onMakeCard(): void;
};

export function Results({ typed, inTab = false, pickLabel, onPick, onMakeCard }: Props) {
  const { t } = useTranslation();
  const padding = usePagePadding({ inTab });
  const [extended, setExtended] = useState({ typed, limit: RESULTS_A_PAGE });
  const limit = extended.typed === typed ? extended.limit : RESULTS_A_PAGE;
  const dictionary = useDictionaryReady();
  const search = useSearch(typed, { limit, withCards: inTab });
  const found = search.data;
  const rows = useMemo(() => (found ? rowsOf(found.cards, found.entries) : []), [found]);
  const mayBeMore = found?.entries.length === limit || found?.cards.length === limit;

  const list = useRef<FlashListRef<Row>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [typed]);

  if (typed.trim() === '') {
    return (
      <View style={padding}>
        <Notice glyph="search" title={t('search.emptyTitle')} body={t('search.emptyBody')} />
      </View>
    );
  }

  function renderRow({ item }: { item: Row }) {
    if (item.kind === 'card') return <CardResult card={item.card} />;
    if (item.kind === 'entry') {
      return (
        <EntryResult
          entry={item.entry}
          isInDeck={item.isInDeck}
          pickLabel={pickLabel}
          onPick={onPick}
        />
      );
    }
    return (
      <View style={styles.heading}>
        <Caption text={t(`search.${item.group}`)} />
      </View>
    );
  }

  const isSettled = dictionary.isSuccess && search.isSuccess && !search.isPlaceholderData;
  return (
    <FlashList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={(row) => row.kind}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListFooterComponent={
        <Column gap="tight">
          {dictionary.isPending && <Waiting label={t('search.preparing')} />}
          {dictionary.isError && <Unloaded query={dictionary} />}
          {search.isError && <Unloaded query={search} />}
          {isSettled && rows.length === 0 && <Notice glyph="search" title={t('search.noMatch')} />}
          {mayBeMore && (
            <ActionButton
              emphasis="link"
              label={t('search.showMore')}
              onPress={() => setExtended({ typed, limit: limit * 2 })}
            />
          )}
          <ActionButton glyph="edit-3" label={t('search.makeCard')} onPress={onMakeCard} />
        </Column>
      }
    />
  );
}

function CardResult({ card }: { card: Card }) {
  return (
    <Pane style={styles.card}>
      <Line>
        <Tap style={styles.cardText} onPress={() => openEditor({ id: card.id })}>
          <CardDigest card={card} />
        </Tap>
        <CardPlayButton card={card} />
      </Line>
    </Pane>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: space.tight },
  card: { marginBottom: space.tight, padding: space.snug },
  cardText: { flex: 1, flexDirection: 'row', paddingHorizontal: space.hair },
});
