import type { Schedule } from '@/features/cards/lib';

type Returning = Pick<Schedule, 'cardId' | 'dueAt'>;

/** The cards of one sitting. It is never changed in place, so undo keeps an earlier one. */
export type Queue = {
  /** The card on show, or null once there are no more. */
  currentId: string | null;
  order: readonly string[];
  /** How much of `order` has been dealt. */
  dealt: number;
  /** Cards that are minutes away, the soonest first. */
  returning: readonly Returning[];
};

export function newQueue(order: string[], returning: Returning[] = []): Queue {
  return { currentId: null, order, dealt: 0, returning };
}

const isBack = (card: Returning, now: Date) => card.dueAt <= now.toISOString();

/** Moves on to a returning card whose time has come, else to the next in order. */
export function dealNext(queue: Queue, now: Date): Queue {
  const [soonest, ...later] = queue.returning;
  if (soonest && isBack(soonest, now)) {
    return { ...queue, currentId: soonest.cardId, returning: later };
  }
  const currentId = queue.order[queue.dealt] ?? null;
  return { ...queue, currentId, dealt: queue.dealt + (currentId === null ? 0 : 1) };
}

export function withReturning(queue: Queue, { cardId, dueAt }: Returning): Queue {
  const sooner = queue.returning.filter((card) => card.dueAt <= dueAt);
  const later = queue.returning.filter((card) => card.dueAt > dueAt);
  return { ...queue, returning: [...sooner, { cardId, dueAt }, ...later] };
}

export function withLast(queue: Queue, cardId: string): Queue {
  return { ...queue, order: [...queue.order, cardId] };
}

/** Counts the card on show, and not those that are still minutes away. */
export function cardsLeft(queue: Queue, now: Date): number {
  const onShow = queue.currentId === null ? 0 : 1;
  const back = queue.returning.filter((card) => isBack(card, now)).length;
  return onShow + back + queue.order.length - queue.dealt;
}
