import {
  contributionAmountSchema,
  FEE_CAP,
  FEE_PERCENT,
  formatNaira,
  quoteContribution,
  type ContributionQuote,
} from '@rumbu/contract';
import type { ReactNode } from 'react';
import { Card, DetailList, Text, type Detail } from '@/components/ui';

const UNKNOWN_AMOUNT = '—';

export function toQuoteDetails(quote: ContributionQuote | null): Detail[] {
  return [
    { label: 'Amount', value: quote ? formatNaira(quote.amount) : UNKNOWN_AMOUNT },
    { label: 'Fee', value: quote ? formatNaira(quote.fee) : UNKNOWN_AMOUNT },
    { label: 'Total', value: quote ? formatNaira(quote.total) : UNKNOWN_AMOUNT, isTotal: true },
  ];
}

/** Returns null while `amountText` is not a valid contribution. */
export function quoteTypedAmount(amountText: string): ContributionQuote | null {
  const amount = contributionAmountSchema.safeParse(amountText).data;
  return amount === undefined ? null : quoteContribution(amount);
}

interface FeeSummaryProps {
  amountText: string;
  leadingDetails?: Detail[];
}

/** The amount, fee and total of a contribution, recalculated as `amountText` is typed. */
export function FeeSummary({ amountText, leadingDetails = [] }: FeeSummaryProps): ReactNode {
  return (
    <Card>
      <DetailList details={[...leadingDetails, ...toQuoteDetails(quoteTypedAmount(amountText))]} />
      <Text variant="caption" tone="muted">
        The fee is {FEE_PERCENT}% of the amount, and never more than {formatNaira(FEE_CAP)}.
      </Text>
    </Card>
  );
}
