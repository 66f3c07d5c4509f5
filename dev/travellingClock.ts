export type TravellingClock = ReturnType<typeof createTravellingClock>;

/** The real time, plus however far it has been sent ahead since the app was loaded. */
export function createTravellingClock() {
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + aheadMs),
    skipMinutes(minutes: number) {
      aheadMs += minutes * 60_000;
    },
  };
}
