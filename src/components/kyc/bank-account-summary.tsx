import { formatDate } from '@rumbu/contract';
import type { BankAccount } from '@rumbu/contract/api/bank-accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Figure,
  HeadlineCard,
  Icon,
  Inline,
  Text,
  type BannerProps,
} from '@/components/ui';

function getStatusBanner({ status, rejectReason }: BankAccount): BannerProps {
  switch (status) {
    case 'pending':
      return {
        icon: 'clock',
        title: 'Pending',
        message: 'We are checking that this account is in your name.',
      };
    case 'verified':
      return {
        tone: 'success',
        title: 'Verified',
        message: 'Your withdrawals are paid into this account.',
      };
    case 'rejected':
      return { tone: 'danger', title: 'Rejected', message: rejectReason ?? 'Add another account.' };
  }
}

export function BankAccountSummary({ bankAccount }: { bankAccount: BankAccount }): ReactNode {
  return (
    <>
      <HeadlineCard>
        <Inline>
          <Icon name="home" tone="onGradient" />
          <Text variant="section" tone="onGradient">
            {bankAccount.bankName}
          </Text>
        </Inline>
        <Figure
          label="Account number"
          value={bankAccount.accountNumber}
          size="figure"
          tone="onGradient"
        />
        <Inline justify="space-between">
          <Figure
            label="Name"
            value={bankAccount.accountName}
            tone="onGradient"
            style={styles.name}
          />
          <Figure label="Added" value={formatDate(bankAccount.createdAt)} tone="onGradient" />
        </Inline>
      </HeadlineCard>
      <Banner {...getStatusBanner(bankAccount)} />
      <Button
        label="Change bank account"
        icon="edit-2"
        variant={bankAccount.status === 'rejected' ? 'filled' : 'outline'}
        onPress={() => router.push('/change-bank-account')}
      />
    </>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
