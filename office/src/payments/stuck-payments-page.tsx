import { formatDateTime, formatNaira, getErrorMessage } from '@rumbu/contract';
import type { PaymentStatus } from '@rumbu/contract/api/payments';
import { createPagedQuery } from '@rumbu/contract/react/queries';
import {
  staffPaymentsApi,
  type PaymentHoldReason,
  type StuckPayment,
} from '@rumbu/contract/staff/payments';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { CheckCircle } from 'react-feather';
import { callApi, invalidateServerData } from '../api';
import {
  Button,
  Inline,
  MemberLink,
  Page,
  PagedTable,
  ReasonDialog,
  StatusLabel,
  TwoLine,
  useToast,
  type Column,
} from '../kit';

const HOLD_LABELS: Record<PaymentHoldReason, string> = {
  amountMismatch: 'Wrong amount charged',
  accountClosed: 'Charged after account closed',
};

const CHECK_MESSAGES: Record<PaymentStatus, string> = {
  succeeded: 'The payment succeeded and has been credited.',
  failed: 'The payment failed. Nothing was credited.',
  processing: 'Nothing has changed at the gateway.',
  awaitingCard: 'The member has not entered a card yet.',
};

const stuckPaymentsQuery = createPagedQuery([staffPaymentsApi.listStuckPayments.path], (cursor) =>
  callApi(staffPaymentsApi.listStuckPayments, { query: { cursor } }),
);

function ProblemCell({ payment }: { payment: StuckPayment }): ReactNode {
  const { holdReason, gatewayStatus } = payment;
  if (holdReason) {
    const label = <StatusLabel tone="danger" label={HOLD_LABELS[holdReason]} />;
    return <TwoLine title={label} caption="Refund it at the gateway" />;
  }
  return (
    <TwoLine
      title={<StatusLabel tone="warning" label="No outcome" />}
      caption={gatewayStatus ? `Gateway status: ${gatewayStatus}` : 'The gateway has not answered'}
    />
  );
}

function PaymentActions({ payment }: { payment: StuckPayment }): ReactNode {
  const showToast = useToast();
  const params = { paymentId: payment.id };
  const check = useMutation({
    mutationFn: () => callApi(staffPaymentsApi.checkPayment, { params }),
    async onSuccess({ status }) {
      showToast(CHECK_MESSAGES[status], status === 'succeeded' ? 'success' : 'info');
      await invalidateServerData();
    },
    onError: (error) => showToast(getErrorMessage(error), 'danger'),
  });
  return (
    <Inline justify="end">
      {!payment.holdReason && (
        <ReasonDialog
          trigger={{ label: 'Close', size: 'small', variant: 'text', tone: 'danger' }}
          title="Close this payment as failed?"
          description="First confirm with the card processor that the card was not charged. The member is told, and can pay again."
          help="Kept in the audit log. The member does not see it."
          submitLabel="Close as failed"
          successMessage="The payment is closed."
          onSubmit={(body) => callApi(staffPaymentsApi.closePayment, { params, body })}
        />
      )}
      <Button label="Check again" size="small" isBusy={check.isPending} onClick={check.mutate} />
    </Inline>
  );
}

const COLUMNS: Column<StuckPayment>[] = [
  {
    header: 'Member',
    renderCell: ({ memberId, memberName, memberNumber }) => (
      <MemberLink member={{ id: memberId, fullName: memberName, memberNumber }} />
    ),
  },
  {
    header: 'Started',
    renderCell: ({ createdAt, gatewayReference }) => (
      <TwoLine title={formatDateTime(createdAt)} caption={gatewayReference} />
    ),
  },
  { header: 'Problem', renderCell: (payment) => <ProblemCell payment={payment} /> },
  {
    header: 'Total',
    align: 'end',
    renderCell: ({ total, cardReference }) => (
      <TwoLine title={<strong>{formatNaira(total)}</strong>} caption={cardReference} />
    ),
  },
  {
    header: 'Actions',
    isHeaderHidden: true,
    align: 'end',
    renderCell: (payment) => <PaymentActions payment={payment} />,
  },
];

export function StuckPaymentsPage(): ReactNode {
  return (
    <Page
      title="Stuck payments"
      description="Card payments with no outcome after an hour, and charges that could not be credited."
    >
      <PagedTable
        label="Stuck payments"
        query={stuckPaymentsQuery}
        columns={COLUMNS}
        empty={{ icon: CheckCircle, tone: 'success', title: 'No payments are stuck' }}
      />
    </Page>
  );
}
