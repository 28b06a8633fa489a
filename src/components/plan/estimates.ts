import {
  formatCount,
  formatNaira,
  MAX_DRAWDOWN_YEARS,
  projectDrawdown,
  projectRetirement,
  type DrawdownInput,
  type ProjectionInput,
} from '@rumbu/contract';
import type { ResultCardProps } from '@/components/common/result-card';

const UNKNOWN_VALUE = '–';

export function describeProjection(input: ProjectionInput | undefined): ResultCardProps {
  const projection = input && projectRetirement(input);
  return {
    headline: {
      label: `Estimated value at ${input?.retirementAge ?? 'retirement'} (nominal)`,
      value: projection ? formatNaira(projection.nominal) : UNKNOWN_VALUE,
    },
    details: [
      {
        label: 'In today’s money (real)',
        value: projection ? formatNaira(projection.real) : UNKNOWN_VALUE,
      },
      {
        label: 'Time to save',
        value: input ? formatCount(input.retirementAge - input.currentAge, 'year') : UNKNOWN_VALUE,
      },
    ],
  };
}

function formatDuration(monthCount: number | null): string {
  if (monthCount === null) return `Over ${MAX_DRAWDOWN_YEARS} years`;
  if (monthCount === 0) return 'Under a month';
  const years = formatCount(Math.floor(monthCount / 12), 'year');
  const months = formatCount(monthCount % 12, 'month');
  if (monthCount < 12) return months;
  return monthCount % 12 === 0 ? years : `${years} ${months}`;
}

export function describeDrawdown(input: DrawdownInput | undefined): ResultCardProps {
  const drawdown = input && projectDrawdown(input);
  return {
    headline: {
      label: 'Your pension could last',
      value: drawdown ? formatDuration(drawdown.monthCount) : UNKNOWN_VALUE,
    },
    details: [
      {
        label: 'Growth alone could pay',
        value: drawdown ? `${formatNaira(drawdown.monthlyGrowth)} a month` : UNKNOWN_VALUE,
      },
    ],
  };
}
