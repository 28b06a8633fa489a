import {
  formatDate,
  formatDateTime,
  formatNaira,
  groupThousands,
  sumAmounts,
} from '@rumbu/contract';
import type { Receipt } from '@rumbu/contract/api/transactions';
import type { Detail } from '@/components/ui';

const SOURCE_LABELS: Record<Receipt['kind'], string> = {
  self: 'Paid by',
  voluntary: 'Paid by',
  agentRecorded: 'Payment reference',
  withdrawal: 'To',
  transferIn: 'From',
  transferOut: 'To',
  reward: 'For',
  reversal: 'Reverses',
};

function formatUnits(units: string): string {
  return units.replace(/^\d+/, groupThousands);
}

function describeClearing(receipt: Receipt): string | null {
  if (receipt.isCleared || receipt.reversedAmount === receipt.amount) return null;
  return receipt.clearsAt ? formatDate(receipt.clearsAt) : 'When the bank confirms it';
}

/** What moved and how it was paid. */
export function listPaymentDetails(receipt: Receipt): Detail[] {
  const { amount, fee, reversedAmount } = receipt;
  const isContribution = receipt.contributionType !== null;
  const total = formatNaira(sumAmounts([amount, fee]));
  return [
    { label: 'Reference', value: receipt.reference },
    { label: 'Date', value: formatDateTime(receipt.createdAt) },
    { label: SOURCE_LABELS[receipt.kind], value: receipt.sourceReference },
    { label: 'Recorded by', value: receipt.agentName },
    { label: 'Reason', value: receipt.reversalReason },
    { label: 'Amount', value: formatNaira(amount) },
    { label: 'Fee', value: isContribution ? formatNaira(fee) : null },
    { label: 'Total paid', value: isContribution ? total : null, isTotal: true },
    { label: 'Amount reversed', value: reversedAmount && formatNaira(reversedAmount) },
  ];
}

/** Whose pension it changed, and by how many units. */
export function listPensionDetails(receipt: Receipt): Detail[] {
  return [
    { label: 'Member', value: receipt.memberName },
    { label: 'Member number', value: receipt.memberNumber },
    { label: 'Child', value: receipt.childName },
    { label: 'PFA', value: receipt.pfaName },
    {
      label: receipt.direction === 'in' ? 'Units added' : 'Units removed',
      value: formatUnits(receipt.units),
    },
    { label: 'Unit price', value: `₦${receipt.price}` },
    { label: 'Clears', value: describeClearing(receipt) },
  ];
}
