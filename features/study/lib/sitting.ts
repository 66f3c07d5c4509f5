import { createStore, type StoreApi } from 'zustand';
import { readScheduledCard, type Grade } from '@/features/cards/lib';
import type { Database, Sql } from '@/lib/database';
import type { Services } from '@/lib/device';
import { deal, recordAnswer, takeBackAnswer, type Answer, type Dealt } from './grading';
import type { SittingMode } from './modes';

// "Show answer" and the grades take turns under the thumb. A tap this soon after they change
// places is the second half of a double tap.
const DOUBLE_TAP_MS = 250;

export type Sitting = Dealt & {
  startedAt: Date;
  revealed: boolean;
  answers: Answer[];
  isDoubleTap(): boolean;
  reveal(): void;
  /** Gives false if the tap was ignored. If the write fails, nothing has changed. */
  grade(grade: Grade): Promise<boolean>;
  undo(): Promise<boolean>;
  /** Reads the card on show again, after it was edited. */
  refresh(): Promise<void>;
};

/** One run through Review or Retest. Each step is saved as it is made, so none is ever pending. */
export async function startSitting(
  db: Database,
  { clock, system }: Services,
  mode: SittingMode,
): Promise<StoreApi<Sitting>> {
  const startedAt = clock.now();
  const first = await deal(db, await mode.gather(db, startedAt), startedAt);

  let isSaving = false;
  let lastTapAt = -Infinity;
  const isDoubleTap = () => Math.abs(clock.now().getTime() - lastTapAt) < DOUBLE_TAP_MS;

  return createStore<Sitting>((set, get) => {
    async function save(write: (sql: Sql) => Promise<Dealt>, answers: Answer[]) {
      if (isSaving) return false;
      isSaving = true;
      try {
        const next = await db.transaction(write);
        lastTapAt = clock.now().getTime();
        set({ ...next, answers, revealed: false });
        return true;
      } finally {
        isSaving = false;
      }
    }

    return {
      ...first,
      startedAt,
      revealed: false,
      answers: [],
      isDoubleTap,

      reveal() {
        if (get().revealed || isDoubleTap()) return;
        lastTapAt = clock.now().getTime();
        set({ revealed: true });
      },

      async grade(grade) {
        const { current, queue, revealed, answers } = get();
        if (!current || !revealed || isDoubleTap()) return false;
        const answer = { ...current, queue, grade, logId: system.newId(), at: clock.now() };
        return save((sql) => recordAnswer(sql, mode, answer), [...answers, answer]);
      },

      async undo() {
        const { answers } = get();
        const last = answers.at(-1);
        if (!last) return false;
        return save((sql) => takeBackAnswer(sql, last), answers.slice(0, -1));
      },

      async refresh() {
        const shown = get().current;
        const current = shown && (await readScheduledCard(db, shown.card.id));
        if (current && get().current === shown) set({ current });
      },
    };
  });
}
