import { formatDate, formatNaira, formatSignedNaira } from '@rumbu/contract';
import type { StatementSummary } from '@rumbu/contract/api/statements';
import type { Detail } from '@/components/ui';

export function formatPeriod({ from, to }: StatementSummary): string {
  return `${formatDate(from)} to ${formatDate(to)}`;
}

/** The lines that add up to the closing value, for the screen and the PDF. */
export function listSummaryFigures(summary: StatementSummary): Detail[] {
  return [
    { label: 'Opening value', value: formatNaira(summary.openingValue) },
    { label: 'Money in', value: formatSignedNaira(summary.moneyIn) },
    { label: 'Money out', value: formatNaira(`-${summary.moneyOut}`) },
    { label: 'Growth', value: formatSignedNaira(summary.growth) },
    { label: 'Closing value', value: formatNaira(summary.closingValue), isTotal: true },
  ];
}
