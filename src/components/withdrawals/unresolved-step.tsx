import { formatNaira } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { Screen } from '@/components/common/screen';
import { Banner, Button, ErrorBanner, MessageView } from '@/components/ui';
import type { WithdrawalFlow } from '@/hooks/use-withdrawal-flow';

/** Needs no eligibility: the unresolved withdrawal may itself have made the member ineligible. */
export function UnresolvedStep({
  flow,
  amount,
}: {
  flow: WithdrawalFlow;
  amount: string;
}): ReactNode {
  const { isSending, isCancelling } = flow;
  return (
    <Screen
      title="Withdraw"
      navigation="close"
      footer={
        <>
          <ErrorBanner error={flow.error} />
          <Button
            label="Retry"
            accessibleName="Retry withdrawal"
            size="large"
            isBusy={isSending}
            isDisabled={isCancelling}
            onPress={() => flow.retryWithdrawal(amount)}
          />
          <Button
            label="Do not send it"
            variant="grey"
            isBusy={isCancelling}
            isDisabled={isSending}
            onPress={() => flow.cancelWithdrawal(amount)}
          />
        </>
      }
    >
      <MessageView
        icon="help-circle"
        tone="warning"
        title={`Your withdrawal of ${formatNaira(amount)} is not confirmed yet`}
        message="Press Retry to finish it. This is safe: however many times you press, the money is sent only once."
      />
      <Banner
        tone="neutral"
        message="You can stop it only if it has not reached us. If it has, we will show it to you."
      />
    </Screen>
  );
}
