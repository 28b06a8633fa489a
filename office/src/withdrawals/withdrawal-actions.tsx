import { formatNaira } from '@rumbu/contract';
import { formatPayoutAccount } from '@rumbu/contract/api/withdrawals';
import {
  bankPaymentSchema,
  staffWithdrawalsApi,
  type StaffWithdrawal,
} from '@rumbu/contract/staff/withdrawals';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import { ConfirmDialog, FormDialog, Inline, ReasonDialog, TextField } from '../kit';
import { REASON_HELP } from '../requests/request-parts';

export function WithdrawalActions({
  withdrawal,
  size,
}: {
  withdrawal: StaffWithdrawal;
  size?: 'small';
}): ReactNode {
  const { actions, payoutAccount } = withdrawal;
  const params = { withdrawalId: withdrawal.id };
  const subject = `${formatNaira(withdrawal.amount)} for ${withdrawal.memberName}`;
  const destination = `${payoutAccount.accountName}, ${formatPayoutAccount(payoutAccount)}`;
  const rejectionEndpoint = actions.includes('revoke')
    ? staffWithdrawalsApi.revokeApproval
    : staffWithdrawalsApi.rejectWithdrawal;
  return (
    <Inline justify="end">
      {(actions.includes('reject') || actions.includes('revoke')) && (
        <ReasonDialog
          trigger={{ label: 'Reject', size, variant: size && 'text', tone: 'danger' }}
          title={`Reject ${subject}?`}
          description="What was taken goes back into the member's pension."
          help={REASON_HELP}
          submitLabel="Reject"
          successMessage="Withdrawal rejected."
          onSubmit={(body) => callApi(rejectionEndpoint, { params, body })}
        />
      )}
      {actions.includes('approve') && (
        <ConfirmDialog
          trigger={{
            label: 'Approve',
            size,
            variant: size ? undefined : 'gradient',
            disabled: withdrawal.paymentHold === 'shortfall',
          }}
          title={`Approve ${subject}?`}
          description={`The next payment file will tell the bank to pay ${destination}.`}
          submitLabel="Approve"
          successMessage="Withdrawal approved."
          onSubmit={() => callApi(staffWithdrawalsApi.approveWithdrawal, { params })}
        />
      )}
      {actions.includes('reinstate') && (
        <ReasonDialog
          trigger={{ label: 'Overrule', size }}
          tone="primary"
          title={`Overrule the employer and approve ${subject}?`}
          description={`The money leaves the pension again at today's price, to be paid to ${destination}.`}
          help={REASON_HELP}
          submitLabel="Approve"
          successMessage="Rejection overruled."
          onSubmit={(body) => callApi(staffWithdrawalsApi.reinstateWithdrawal, { params, body })}
        />
      )}
      {actions.includes('recordRefusal') && (
        <ReasonDialog
          trigger={{ label: 'Record refused', size, variant: size && 'text', tone: 'danger' }}
          title={`Did the bank refuse ${subject}?`}
          description="The money goes back into the pension, so record this only when the bank confirms that it will not pay."
          help={REASON_HELP}
          submitLabel="Record refused"
          successMessage="Refusal recorded."
          onSubmit={(body) => callApi(staffWithdrawalsApi.recordRefusal, { params, body })}
        />
      )}
      {actions.includes('recordPayment') && (
        <FormDialog
          trigger={{ label: 'Record paid', size, variant: size ? undefined : 'gradient' }}
          title={`Did the bank pay ${subject}?`}
          description={`Check ${withdrawal.reference} against the bank's report. This cannot be undone.`}
          schema={bankPaymentSchema}
          initialValues={{ bankReference: '' }}
          submitLabel="Record paid"
          successMessage="Payment recorded."
          onSubmit={(body) => callApi(staffWithdrawalsApi.recordPayment, { params, body })}
        >
          {(form) => <TextField label="Bank's reference" {...form.bindField('bankReference')} />}
        </FormDialog>
      )}
    </Inline>
  );
}
