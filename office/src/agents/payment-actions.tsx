import { formatNaira, sumAmounts } from '@rumbu/contract';
import {
  agentPaymentMatchSchema,
  staffAgentPaymentsApi,
  type AgentPayment,
} from '@rumbu/contract/staff/agent-payments';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import { ReverseTransactionButton } from '../finance/reverse-transaction-button';
import { ConfirmDialog, FormDialog, Inline, ReasonDialog, TextField } from '../kit';

/** What the bank statement should show: the amount with its fee. */
export function formatPaymentTotal({ amount, fee }: AgentPayment): string {
  return formatNaira(sumAmounts([amount, fee]));
}

function HeldPaymentActions({ payment }: { payment: AgentPayment }): ReactNode {
  const params = { contributionId: payment.id };
  return (
    <>
      <ReasonDialog
        trigger={{ label: 'Decline', size: 'small', variant: 'text', tone: 'danger' }}
        title={`Decline ${payment.reference}?`}
        description="Nothing is credited. If the money did arrive, return it to the member."
        help="The member and the agent read this."
        submitLabel="Decline"
        successMessage="Payment declined."
        onSubmit={(body) => callApi(staffAgentPaymentsApi.declineHeldPayment, { params, body })}
      />
      <ConfirmDialog
        trigger={{ label: 'Credit', size: 'small' }}
        title={`Credit ${formatNaira(payment.amount)} to ${payment.memberName}?`}
        description={`${payment.agentName} earns the commission. The payment then waits to be matched under Agent payments.`}
        submitLabel="Credit"
        successMessage="Payment credited."
        onSubmit={() => callApi(staffAgentPaymentsApi.creditHeldPayment, { params })}
      />
    </>
  );
}

function MatchDialog({ payment }: { payment: AgentPayment }): ReactNode {
  const params = { contributionId: payment.id };
  return (
    <FormDialog
      trigger={{ label: 'Match', size: 'small' }}
      title={`Match ${payment.reference}`}
      description={`Find a credit of ${formatPaymentTotal(payment)} on the collection account's statement. Matching clears the money and makes the commission payable.`}
      schema={agentPaymentMatchSchema}
      initialValues={{ bankReference: '' }}
      submitLabel="Match"
      successMessage="Payment matched."
      onSubmit={(body) => callApi(staffAgentPaymentsApi.matchPayment, { params, body })}
    >
      {(form) => <TextField label="Bank reference" {...form.bindField('bankReference')} />}
    </FormDialog>
  );
}

export function PaymentActions({ payment }: { payment: AgentPayment }): ReactNode {
  const { status, transactionReference } = payment;
  return (
    <Inline justify="end">
      {transactionReference && status !== 'reversed' && (
        <ReverseTransactionButton reference={transactionReference} />
      )}
      {status === 'held' && <HeldPaymentActions payment={payment} />}
      {status === 'credited' && <MatchDialog payment={payment} />}
    </Inline>
  );
}
