import { add, type Duration } from 'date-fns';
import type { Clock } from '../server/src/clock';

/** A clock that keeps running and can be moved. */
export interface AdjustableClock extends Clock {
  setTime(instant: Date | string): void;
  advanceBy(duration: Duration): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  const clock: AdjustableClock = {
    now: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceBy: (duration) => clock.setTime(add(clock.now(), duration)),
  };
  return clock;
}
