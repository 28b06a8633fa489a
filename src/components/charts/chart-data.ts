import { formatNaira } from '@rumbu/contract';
import type { Tone } from '@rumbu/contract/design';

export interface ChartSeries {
  label: string;
  tone: Tone;
}

export const GROWTH_SERIES: readonly ChartSeries[] = [
  { label: 'Paid in', tone: 'primary' },
  { label: 'Growth', tone: 'success' },
];

export interface ChartPoint {
  /** Unique within the chart, such as "January 2027". */
  title: string;
  /** A few characters for the axis, such as "Jan". */
  axisLabel: string;
  total: string;
  /** One amount for each series. */
  parts?: readonly string[];
}

export interface ChartProps {
  /** Names the chart for screen readers. */
  label: string;
  points: readonly ChartPoint[];
  /** Names each of a point's `parts`. */
  series?: readonly ChartSeries[];
  /** `compact` is shorter and has no table of figures. */
  size?: 'regular' | 'compact';
  /** The point that is selected until the user taps another. The default is the last. */
  initialIndex?: number;
  areAmountsHidden?: boolean;
}

/** Formats a point's parts as "Paid in ₦1,000.00, Growth ₦20.00". */
export function formatParts(point: ChartPoint, series: readonly ChartSeries[]): string {
  return series
    .map(({ label }, index) => `${label} ${formatNaira(point.parts?.[index] ?? '0')}`)
    .join(', ');
}
