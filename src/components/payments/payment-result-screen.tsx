import { formatDateTime, formatNaira } from '@rumbu/contract';
import { PAYMENT_FAILURE_MESSAGES, type Payment } from '@rumbu/contract/api/payments';
import { TRANSACTION_KIND_LABELS } from '@rumbu/contract/api/transactions';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Screen } from '@/components/common/screen';
import { openReceipt } from '@/components/transactions/transaction-row';
import {
  Banner,
  Button,
  Card,
  DetailList,
  ErrorBanner,
  MessageView,
  type MessageViewProps,
} from '@/components/ui';
import { queryClient } from '@/config/query-client';
import type { PaymentFlow } from '@/hooks/use-payment-flow';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { accountsQuery } from '@/services/accounts';
import { createPaymentQuery } from '@/services/payments';
import { toQuoteDetails } from './fee-summary';

export interface PaymentResultActions {
  flow: PaymentFlow;
  finishLabel: string;
  /** The member leaves the result, whatever the payment's status. */
  onFinish: (payment: Payment) => void;
}

function describeResult({ status, failureReason, amount }: Payment): MessageViewProps {
  if (failureReason) {
    const message = PAYMENT_FAILURE_MESSAGES[failureReason];
    return { icon: 'x', tone: 'danger', title: 'Payment failed', message };
  }
  if (status === 'succeeded') {
    const message = `${formatNaira(amount)} has been added to the pension.`;
    return { icon: 'check', tone: 'success', title: 'Payment successful', message };
  }
  return {
    icon: 'clock',
    tone: 'info',
    title: 'Confirming your payment',
    message:
      'Your bank has not answered yet. Please do not pay again. You can leave: we will tell you the result.',
  };
}

function RetryButtons({ payment, flow }: { payment: Payment; flow: PaymentFlow }): ReactNode {
  const { id, accountId, type, amount, cardId, savesCard } = payment;
  const { mutate, error, isPending, variables } = useMutation({
    async mutationFn(choice: 'retry' | 'edit') {
      // A failed payment can still succeed, so it is looked up again before any new charge.
      const { status } = await queryClient.fetchQuery({ ...createPaymentQuery(id), staleTime: 0 });
      if (status !== 'failed') return;
      if (choice === 'edit') flow.returnToForm();
      else await flow.sendPayment({ accountId, type, amount, cardId, savesCard });
    },
  });
  return (
    <>
      <ErrorBanner error={error} />
      <Button
        label="Retry"
        size="large"
        isBusy={isPending && variables === 'retry'}
        isDisabled={isPending}
        onPress={() => mutate('retry')}
      />
      <Button
        label="Change card or amount"
        variant="grey"
        isBusy={isPending && variables === 'edit'}
        isDisabled={isPending}
        onPress={() => mutate('edit')}
      />
    </>
  );
}

export function PaymentResultScreen(props: PaymentResultActions & { payment: Payment }): ReactNode {
  const { payment, flow, finishLabel, onFinish } = props;
  const { status, transactionId } = payment;
  const accounts = useScreenQuery(accountsQuery).data?.accounts;
  const childName = accounts?.find(({ id }) => id === payment.accountId)?.childName;
  // A schedule retries its own charge.
  const canRetry = status === 'failed' && !payment.scheduleId;
  const finishButtons = (
    <>
      <Button label={finishLabel} size="large" onPress={() => onFinish(payment)} />
      {transactionId !== null && (
        <Button label="View receipt" variant="grey" onPress={() => openReceipt(transactionId)} />
      )}
    </>
  );
  return (
    <Screen
      title="Payment"
      navigation="close"
      onNavigate={() => onFinish(payment)}
      footer={canRetry ? <RetryButtons payment={payment} flow={flow} /> : finishButtons}
    >
      <MessageView {...describeResult(payment)} />
      {status === 'succeeded' && payment.savesCard && !payment.savedCardId && (
        <Banner tone="warning" message="Your bank did not allow this card to be saved." />
      )}
      <Card>
        <DetailList
          details={[
            { label: 'For', value: childName },
            { label: 'Type', value: TRANSACTION_KIND_LABELS[payment.type] },
            { label: 'Card', value: payment.cardReference },
            { label: 'Date', value: formatDateTime(payment.createdAt) },
            ...toQuoteDetails(payment),
          ]}
        />
      </Card>
    </Screen>
  );
}
