import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadingView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { AmountStep } from '@/components/withdrawals/amount-step';
import { PinStep } from '@/components/withdrawals/pin-step';
import { UnresolvedStep } from '@/components/withdrawals/unresolved-step';
import { useWithdrawalFlow } from '@/hooks/use-withdrawal-flow';

export default function WithdrawScreen(): ReactNode {
  const flow = useWithdrawalFlow();
  const { step } = flow;
  switch (step.name) {
    case 'loading':
      return (
        <Screen title="Withdraw" navigation="close">
          <LoadingView />
        </Screen>
      );
    case 'amount':
      return <AmountStep flow={flow} initialAmount={step.amount} />;
    case 'pin':
      return <PinStep flow={flow} amount={step.amount} />;
    case 'unresolved':
      return <UnresolvedStep flow={flow} amount={step.amount} />;
    case 'submitted':
      return (
        <Redirect href={{ pathname: '/withdrawal', params: { withdrawalId: step.withdrawalId } }} />
      );
  }
}
