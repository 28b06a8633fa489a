import { sumAmounts } from '@rumbu/contract';
import type { ChartPeriod, ContributionTotal } from '@rumbu/contract/api/reports';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ChartPoint } from '@/components/charts/chart-data';

const DATE_PATTERNS: Record<ChartPeriod, { title: string; axisLabel: string }> = {
  month: { title: 'MMMM yyyy', axisLabel: 'MMM' },
  quarter: { title: 'QQQ yyyy', axisLabel: 'QQQ ’yy' },
  year: { title: 'yyyy', axisLabel: 'yyyy' },
};

export function toContributionPoint(total: ContributionTotal, period: ChartPeriod): ChartPoint {
  const startDate = parseISO(total.startDate);
  const parts = [total.self, total.voluntary];
  return {
    title: format(startDate, DATE_PATTERNS[period].title),
    axisLabel: format(startDate, DATE_PATTERNS[period].axisLabel),
    total: sumAmounts(parts),
    parts,
  };
}

export function hasContributions(point: ChartPoint): boolean {
  return point.total !== '0.00';
}
