import { expect, test } from 'vitest';
import { calculateAxisTicks, listLabelledIndexes } from '@/components/charts/axis';

test.each([
  [0, [0, 250, 500, 750, 1000]],
  [10_000, [0, 2500, 5000, 7500, 10_000]],
  [10_000.01, [0, 5000, 10_000, 15_000]],
  [22_604_879.25, [0, 10_000_000, 20_000_000, 30_000_000]],
])('the axis for %d has round ticks that cover it', (maxValue, expected) => {
  expect(calculateAxisTicks(maxValue, 4)).toEqual(expected);
});

test('labels wider than their slot are thinned, counting back from the last', () => {
  expect(listLabelledIndexes(12, 20, 38)).toEqual([1, 3, 5, 7, 9, 11]);
});
