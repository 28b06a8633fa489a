import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LoadingView, QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { ErrorBanner, MessageView } from '@/components/ui';
import { invalidateServerData, queryClient } from '@/config/query-client';
import { useInvalidateOnChange } from '@/hooks/use-invalidate-on-change';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { cancelPayment, createPaymentQuery } from '@/services/payments';
import { HostedPageScreen } from './hosted-page-screen';
import { PaymentResultScreen, type PaymentResultActions } from './payment-result-screen';

const POLL_STEP_MS = 1000;
const MAX_POLL_INTERVAL_MS = 20_000;

/** A payment that the server holds: its card page, then its result. */
export function PaymentScreen({
  paymentId,
  ...actions
}: PaymentResultActions & { paymentId: string }): ReactNode {
  const paymentQuery = createPaymentQuery(paymentId);
  const query = useScreenQuery({
    ...paymentQuery,
    refetchInterval: ({ state }) =>
      state.data?.status === 'processing' &&
      Math.min(
        (state.dataUpdateCount + state.errorUpdateCount) * POLL_STEP_MS,
        MAX_POLL_INTERVAL_MS,
      ),
  });
  const payment = query.data;
  // The first load counts as a change too, because asking for a payment can settle it.
  useInvalidateOnChange(payment?.status ?? 'loading');

  // Cancelling a page that was paid has no effect, so one request serves its return and its closing.
  const pageExit = useMutation({
    mutationFn: () => cancelPayment(paymentId),
    onSuccess(result) {
      queryClient.setQueryData(paymentQuery.queryKey, result);
      if (result.failureReason !== 'cancelled') return;
      void invalidateServerData();
      actions.flow.returnToForm();
    },
  });

  if (!payment) {
    return (
      <Screen title="Payment" navigation="close">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (!payment.hostedPage) return <PaymentResultScreen payment={payment} {...actions} />;
  if (pageExit.isIdle) return <HostedPageScreen {...payment.hostedPage} onExit={pageExit.mutate} />;
  return (
    <Screen title="Payment" navigation="close" onNavigate={() => actions.onFinish(payment)}>
      <MessageView
        icon="clock"
        tone="info"
        title="Checking your payment"
        message="If you paid, the money will be added even if you leave now. Please do not pay again."
      />
      {pageExit.isPending && <LoadingView />}
      <ErrorBanner error={pageExit.error} onRetry={pageExit.mutate} />
    </Screen>
  );
}
