import { createStore } from './store';

/** When the user last touched the screen or typed, in epoch milliseconds. The idle lock reads it. */
export const lastActivityStore = createStore(Date.now());

export function recordUserActivity(): void {
  lastActivityStore.setValue(Date.now());
}
