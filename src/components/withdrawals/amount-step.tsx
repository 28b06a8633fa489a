import { amountInputSchema, formatNaira } from '@rumbu/contract';
import {
  formatPayoutAccount,
  getWithdrawalAmountError,
  type WithdrawalEligibility,
} from '@rumbu/contract/api/withdrawals';
import { useSchemaForm, type FieldBinding } from '@rumbu/contract/react/use-schema-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { DiscardGuard } from '@/components/common/discard-guard';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { RestrictionList } from '@/components/requests/restriction-list';
import {
  AmountField,
  Banner,
  Button,
  Card,
  ErrorBanner,
  Figure,
  HeadlineCard,
  Row,
  Section,
  Text,
} from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useScreenQuery } from '@/hooks/use-screen-query';
import type { WithdrawalFlow } from '@/hooks/use-withdrawal-flow';
import { withdrawalEligibilityQuery } from '@/services/withdrawals';
import { normalizeAmountText } from '@/utils/amount-text';
import { LimitExplanation } from './limit-explanation';

function createAmountFormSchema(withdrawableBalance: string): z.ZodType<{ amount: string }> {
  return z.object({
    amount: amountInputSchema.superRefine((amount, context) => {
      const message = getWithdrawalAmountError(amount, withdrawableBalance);
      if (message) context.addIssue({ code: 'custom', message });
    }),
  });
}

function BalanceCard({ eligibility }: { eligibility: WithdrawalEligibility }): ReactNode {
  const { isEligible, withdrawableBalance } = eligibility;
  return (
    <HeadlineCard>
      <Figure
        label={isEligible ? 'You can withdraw up to' : 'Withdrawable balance'}
        value={formatNaira(withdrawableBalance)}
        size="display"
        tone="onGradient"
      />
      <Text tone="onGradient">
        {isEligible ? 'There is no fee.' : 'You cannot withdraw right now. Here is why.'}
      </Text>
    </HeadlineCard>
  );
}

interface AmountFieldsProps {
  eligibility: WithdrawalEligibility;
  amountField: FieldBinding<string>;
}

function AmountFields({ eligibility, amountField }: AmountFieldsProps): ReactNode {
  const { withdrawableBalance, payoutAccount } = eligibility;
  return (
    <>
      <View style={styles.amount}>
        <AmountField label="Amount" {...amountField} />
        <Button
          label="Use the full amount"
          variant="grey"
          onPress={() => amountField.onChange(normalizeAmountText(withdrawableBalance))}
          style={styles.fullAmount}
        />
      </View>
      {payoutAccount && (
        <Section title="Paid into">
          <Card variant="rows">
            <Row
              icon="check-circle"
              tone="success"
              title={formatPayoutAccount(payoutAccount)}
              subtitle={`${payoutAccount.accountName} · verified`}
            />
          </Card>
        </Section>
      )}
    </>
  );
}

export function AmountStep({
  flow,
  initialAmount,
}: {
  flow: WithdrawalFlow;
  initialAmount: string;
}): ReactNode {
  const query = useScreenQuery(withdrawalEligibilityQuery);
  const form = useSchemaForm({
    schema: createAmountFormSchema(query.data?.withdrawableBalance ?? '0.00'),
    initialValues: { amount: normalizeAmountText(initialAmount) },
    onSubmit: ({ amount }) => flow.reviewAmount(amount),
  });
  return (
    <Screen
      title="Withdraw"
      navigation="close"
      onRefresh={query.refetch}
      footer={
        <>
          <ErrorBanner error={flow.error} />
          <Button
            label="Review withdrawal"
            size="large"
            isDisabled={!query.data?.isEligible}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {flow.isCancelled && (
        <Banner message="That withdrawal was not sent. No money has left your pension." />
      )}
      <QueryView query={query}>
        {(eligibility) => (
          <>
            <BalanceCard eligibility={eligibility} />
            <RestrictionList restrictions={eligibility.restrictions} />
            {eligibility.isEligible && (
              <AmountFields eligibility={eligibility} amountField={form.bindField('amount')} />
            )}
            <LimitExplanation eligibility={eligibility} />
            <Card variant="rows">
              {eligibility.canDeclareRetirement && (
                <Row
                  icon="sunset"
                  tone="warning"
                  title="Have you retired?"
                  subtitle="Tell us, and you can withdraw from your whole pension."
                  onPress={() => router.push('/retirement')}
                />
              )}
              <Row
                icon="list"
                title="Past withdrawals"
                onPress={() => router.push('/withdrawals')}
              />
            </Card>
          </>
        )}
      </QueryView>
      <DiscardGuard hasUnsavedChanges={form.isDirty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { gap: SPACE[2] },
  fullAmount: { alignSelf: 'flex-start', maxWidth: '100%' },
});
