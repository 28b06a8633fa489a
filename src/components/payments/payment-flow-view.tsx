import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PageBackground } from '@/components/common/page-background';
import type { PaymentResultActions } from './payment-result-screen';
import { PaymentScreen } from './payment-screen';
import { UnresolvedPaymentScreen } from './unresolved-payment-screen';

/** Shows the flow's current step. The form in `children` stays mounted, so it keeps its values. */
export function PaymentFlowView({
  children,
  ...actions
}: PropsWithChildren<PaymentResultActions>): ReactNode {
  const { flow } = actions;
  const { step } = flow;
  return (
    <>
      {step.name === 'loading' && <PageBackground />}
      {step.name === 'unresolved' && (
        <UnresolvedPaymentScreen flow={flow} newPayment={step.newPayment} />
      )}
      {step.name === 'payment' && (
        <PaymentScreen key={step.paymentId} paymentId={step.paymentId} {...actions} />
      )}
      <View style={step.name === 'form' ? styles.visible : styles.hidden}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
