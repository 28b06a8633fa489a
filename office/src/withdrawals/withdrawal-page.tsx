import { formatNaira } from '@rumbu/contract';
import { formatPayoutAccount, WITHDRAWAL_STATUSES } from '@rumbu/contract/api/withdrawals';
import { staffWithdrawalsApi } from '@rumbu/contract/staff/withdrawals';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { createQuery } from '../api';
import { Card, Columns, DetailList, Page, QueryView } from '../kit';
import { RequesterLink, TimelineCard } from '../requests/request-parts';
import { PaymentHoldNotice } from './notices';
import { WithdrawalActions } from './withdrawal-actions';
import { WithdrawalStatus } from './withdrawal-status';

export function WithdrawalPage(): ReactNode {
  const { withdrawalId = '' } = useParams();
  const query = useQuery(
    createQuery(staffWithdrawalsApi.getWithdrawal, { params: { withdrawalId } }),
  );
  return (
    <Page
      title={query.data?.reference ?? 'Withdrawal'}
      back={{ to: '/withdrawals', label: 'Withdrawals' }}
      actions={query.data && <WithdrawalActions withdrawal={query.data} />}
    >
      <QueryView query={query}>
        {(withdrawal) => (
          <>
            {withdrawal.paymentHold && <PaymentHoldNotice hold={withdrawal.paymentHold} />}
            <Columns>
              <Card title="Request">
                <DetailList
                  items={[
                    { label: 'Member', value: <RequesterLink request={withdrawal} /> },
                    { label: 'Amount', value: formatNaira(withdrawal.amount) },
                    { label: 'Status', value: <WithdrawalStatus withdrawal={withdrawal} /> },
                    { label: 'Bank account', value: formatPayoutAccount(withdrawal.payoutAccount) },
                    { label: 'Account name', value: withdrawal.payoutAccount.accountName },
                    { label: 'Payment file', value: withdrawal.paymentFileReference },
                    { label: "Bank's reference", value: withdrawal.bankReference },
                  ]}
                />
              </Card>
              <TimelineCard
                timeline={withdrawal.timeline}
                getStatus={({ state }) => WITHDRAWAL_STATUSES[state]}
              />
            </Columns>
          </>
        )}
      </QueryView>
    </Page>
  );
}
