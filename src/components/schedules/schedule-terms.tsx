import { formatNaira, type ScheduleFrequency } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { quoteTypedAmount } from '@/components/payments/fee-summary';
import { Text } from '@/components/ui';

interface ScheduleTermsProps {
  amountText: string;
  frequency: ScheduleFrequency;
  isChargedToday: boolean;
}

/** What the member agrees to, shown beside the button that confirms it. */
export function ScheduleTerms({
  amountText,
  frequency,
  isChargedToday,
}: ScheduleTermsProps): ReactNode {
  const quote = quoteTypedAmount(amountText);
  if (!quote) return null;
  return (
    <Text variant="caption" tone="muted" align="center">
      {formatNaira(quote.total)} {frequency}, including a fee of {formatNaira(quote.fee)}.
      {isChargedToday && '\nYour card will be charged today.'}
    </Text>
  );
}
