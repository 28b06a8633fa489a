import type { ApiRequest } from '@rumbu/contract/client';
import { milliseconds, type Duration } from 'date-fns';
import type { KeyValueStorage } from '@/offline/storage';
import type { TestStack } from '../../support/stack';
import type { History } from '../history';
import type { Random } from '../random';

/** Defects that a test hands in, to show that the checker reports them. */
export interface FaultyParts {
  rewriteRequest?: (request: ApiRequest) => ApiRequest;
  wrapStorage?: (storage: KeyValueStorage) => KeyValueStorage;
}

export interface SimulationContext {
  stack: TestStack;
  random: Random;
  history: History;
  clock: ReturnType<typeof freezeClock>;
  faultyParts: FaultyParts;
  /** While false, the network loses nothing and no app is killed. */
  injectsFaults: boolean;
  /** One line per event. It holds no generated id, so a replay gives the same lines. */
  trace: string[];
}

/** Stops `Date.now`, which both the server's clock and the app's session read. */
export function freezeClock(startTime: string) {
  const getSystemTime = Date.now;
  let timeMs = Date.parse(startTime);
  Date.now = () => timeMs;
  return {
    advanceBy: (duration: Duration) => void (timeMs += milliseconds(duration)),
    restoreSystemTime: () => void (Date.now = getSystemTime),
  };
}
