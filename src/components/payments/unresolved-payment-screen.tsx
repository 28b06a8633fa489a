import { quoteContribution } from '@rumbu/contract';
import type { NewPayment } from '@rumbu/contract/api/payments';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '@/components/common/screen';
import { Button, Card, DetailList, ErrorBanner, MessageView } from '@/components/ui';
import type { PaymentFlow } from '@/hooks/use-payment-flow';
import { toQuoteDetails } from './fee-summary';

interface UnresolvedPaymentScreenProps {
  flow: PaymentFlow;
  newPayment: NewPayment;
}

export function UnresolvedPaymentScreen({
  flow,
  newPayment,
}: UnresolvedPaymentScreenProps): ReactNode {
  const cancellation = useMutation({ mutationFn: flow.cancelRequest });

  function retryRequest(): void {
    cancellation.reset();
    void flow.sendPayment(newPayment);
  }

  return (
    <Screen
      title="Payment"
      navigation="close"
      footer={
        <>
          <ErrorBanner error={cancellation.error ?? flow.sendError} />
          <Button
            label="Retry"
            size="large"
            isBusy={flow.isSending}
            isDisabled={cancellation.isPending}
            onPress={retryRequest}
          />
          <Button
            label="Cancel this payment"
            variant="grey"
            isBusy={cancellation.isPending}
            isDisabled={flow.isSending}
            onPress={cancellation.mutate}
          />
        </>
      }
    >
      <MessageView
        icon="help-circle"
        tone="warning"
        title="This payment is not finished"
        message="We do not know yet whether it reached us. It is safe to retry: you will not be charged twice."
      />
      <Card>
        <DetailList details={toQuoteDetails(quoteContribution(newPayment.amount))} />
      </Card>
    </Screen>
  );
}
