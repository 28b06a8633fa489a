const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];
const MIN_AXIS_MAXIMUM = 1000;

/** Round values from 0 to `maxValue` or just above, in at most `maxIntervalCount` equal steps. */
export function calculateAxisTicks(maxValue: number, maxIntervalCount: number): number[] {
  const axisMaximum = Math.max(maxValue, MIN_AXIS_MAXIMUM);
  const minStep = axisMaximum / maxIntervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  const step = multiplier * magnitude;
  return Array.from({ length: Math.ceil(axisMaximum / step) + 1 }, (_, index) => index * step);
}

/** The indexes of the points whose labels fit side by side. The last point is always labelled. */
export function listLabelledIndexes(
  pointCount: number,
  slotWidth: number,
  labelWidth: number,
): number[] {
  const stride = Math.ceil(labelWidth / slotWidth);
  return Array.from({ length: pointCount }, (_, index) => index).filter(
    (index) => (pointCount - 1 - index) % stride === 0,
  );
}
