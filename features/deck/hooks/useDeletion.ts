import { useEffect, useState } from 'react';
import { useDatabase } from '@/features/cards';
import { takeOutCard, putBackCard, type Card, type ScheduledCard } from '@/features/cards/lib';
import { useAction } from '@/shared/hooks';

const UNDO_MS = 5000;

/** Deleting a card: asked, confirmed, then open to undo for five seconds. */
export function useDeletion() {
  const db = useDatabase();
  const [asked, setAsked] = useState<Card | null>(null);
  const [deleted, setDeleted] = useState<ScheduledCard | null>(null);

  useEffect(() => {
    if (!deleted) return;
    const timer = setTimeout(() => setDeleted(null), UNDO_MS);
    return () => clearTimeout(timer);
  }, [deleted]);

  const confirm = useAction(async (card: Card) => {
    setAsked(null);
    setDeleted(await takeOutCard(db, card.id));
  });
  const undo = useAction(async (removed: ScheduledCard) => {
    await putBackCard(db, removed);
    setDeleted(null);
  });

  return { asked, ask: setAsked, confirm: confirm.run, deleted, undo: undo.run };
}
