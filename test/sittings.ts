import { retestMode, reviewMode, startSitting } from '@/features/study/lib';

/** A sitting in which each tap takes a second of the phone's time. */
async function sit(phone, mode) {
  const store = await startSitting(phone.db, phone.services, mode);

  async function answer(...grades: string[]) {
    for (const grade of grades) {
      phone.pass(1000);
      store.getState().reveal();
      phone.pass(1000);
      await store.getState().grade(grade);
    }
  }
  const shown = () => store.getState().current?.card.hanzi ?? null;

  return {
    state: store.getState,
    shown,
    answer,
    undo: () => store.getState().undo(),
    /** Answers Good until the end, and gives the cards in the order they came. */
    async finish() {
      const order: string[] = [];
      while (shown()) {
        order.push(shown());
        await answer('good');
      }
      return order;
    },
  };
}

export const startReview = (phone, { newPerDay = 10, tag = null } = {}) =>
  sit(phone, reviewMode(newPerDay, tag));
export const startRetest = (phone) => sit(phone, retestMode);
