import { formatNaira } from '@rumbu/contract';
import type { Payment } from '@rumbu/contract/api/payments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { useInvalidateOnChange } from '@/hooks/use-invalidate-on-change';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { pendingPaymentsQuery } from '@/services/payments';

const POLL_INTERVAL_MS = 15_000;

function PendingPaymentBanner({ payment }: { payment: Payment }): ReactNode {
  const maskAmounts = useAmountMask();
  const isProcessing = payment.status === 'processing';
  const progress = isProcessing ? 'being confirmed' : 'not finished';
  return (
    <Banner
      icon="clock"
      tone={isProcessing ? 'info' : 'warning'}
      message={maskAmounts(`Your payment of ${formatNaira(payment.total)} is ${progress}.`)}
      action={{
        label: 'View',
        onPress: () => router.push({ pathname: '/payment', params: { paymentId: payment.id } }),
      }}
    />
  );
}

/** A notice for each payment with no outcome yet. The screen refreshes when one gets its outcome. */
export function PendingPaymentsBanner(): ReactNode {
  const { data } = useScreenQuery({
    ...pendingPaymentsQuery,
    refetchInterval: ({ state }) => Boolean(state.data?.payments.length) && POLL_INTERVAL_MS,
  });
  useInvalidateOnChange(data?.payments.map(({ id }) => id).join());
  return data?.payments.map((payment) => (
    <PendingPaymentBanner key={payment.id} payment={payment} />
  ));
}
