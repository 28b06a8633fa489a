import { hash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** A pseudo-random sequence that depends only on `seed`. */
export function createRandom(seed: number | string) {
  let drawCount = 0;

  function drawFraction() {
    drawCount += 1;
    return hash('sha256', `${seed}:${drawCount}`, 'buffer').readUInt32BE() / 2 ** 32;
  }
  const drawInteger = (limit: number) => Math.floor(drawFraction() * limit);

  return {
    /** From 0 to `limit` - 1. */
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[drawInteger(items.length)],
    /** Picks a key of `weights` with a probability proportional to its value. */
    pickWeighted<Key extends string>(weights: Record<Key, number>) {
      const entries = Object.entries(weights) as [Key, number][];
      let remainder = drawInteger(entries.reduce((total, [, weight]) => total + weight, 0));
      return entries.find(([, weight]) => (remainder -= weight) < 0)[0];
    },
    /** Yields every item once, in random order, and then starts again. */
    *cycleShuffled<Item>(items: readonly Item[]): Generator<Item, never> {
      while (true) {
        const remaining = [...items];
        while (remaining.length > 0) yield* remaining.splice(drawInteger(remaining.length), 1);
      }
    },
  };
}
