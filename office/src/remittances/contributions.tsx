import { formatNaira } from '@rumbu/contract';
import type { ContributionRow, RemittanceTotals } from '@rumbu/contract/staff/remittances';
import type { ReactNode } from 'react';
import { Figures, type Column } from '../kit';

export const CONTRIBUTION_COLUMNS: Column<ContributionRow>[] = [
  { header: 'Line', renderCell: (row) => row.line },
  { header: 'Name', renderCell: (row) => <strong>{row.fullName}</strong> },
  { header: 'Member number', renderCell: (row) => row.memberNumber },
  { header: 'Amount', align: 'end', renderCell: (row) => formatNaira(row.amount) },
  { header: 'Fee', align: 'end', renderCell: (row) => formatNaira(row.fee) },
];

export function TotalFigures({ totals }: { totals: RemittanceTotals }): ReactNode {
  return (
    <Figures
      items={[
        { label: 'People', value: totals.rowCount },
        { label: 'Contributions', value: formatNaira(totals.amount) },
        { label: 'Fees', value: formatNaira(totals.fee) },
        { label: 'Total', value: formatNaira(totals.total), tone: 'primary' },
      ]}
    />
  );
}
