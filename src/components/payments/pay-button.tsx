import { formatNaira } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, ErrorBanner, Text } from '@/components/ui';
import type { PaymentFlow } from '@/hooks/use-payment-flow';
import { quoteTypedAmount } from './fee-summary';

interface PayButtonProps {
  amountText: string;
  flow: PaymentFlow;
  onSubmit: () => void;
}

/** For a form's footer. It repeats the fee and the total, since the summary can be out of view. */
export function PayButton({ amountText, flow, onSubmit }: PayButtonProps): ReactNode {
  const quote = quoteTypedAmount(amountText);

  function handlePress(): void {
    // The form is hidden, not unmounted, so its field would keep the keyboard open.
    Keyboard.dismiss();
    onSubmit();
  }

  return (
    <>
      <ErrorBanner error={flow.sendError} />
      {quote && (
        <Text variant="caption" tone="muted" align="center">
          Includes a fee of {formatNaira(quote.fee)}
        </Text>
      )}
      <Button
        label={quote ? `Pay ${formatNaira(quote.total)}` : 'Pay'}
        icon="lock"
        size="large"
        isBusy={flow.isSending}
        onPress={handlePress}
      />
    </>
  );
}
