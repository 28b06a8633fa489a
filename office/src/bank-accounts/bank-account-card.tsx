import { formatPhone } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { isValidNuban } from '@rumbu/contract/rules/nuban';
import {
  bankAccountApprovalSchema,
  staffBankAccountsApi,
  type BankAccountDecision,
} from '@rumbu/contract/staff/bank-accounts';
import type { KycReview } from '@rumbu/contract/staff/kyc';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import {
  Banner,
  Card,
  CheckboxField,
  DetailList,
  FormDialog,
  Inline,
  ReasonDialog,
  StatusLabel,
} from '../kit';

interface PendingAccountProps {
  review: KycReview;
  bankAccount: NonNullable<KycReview['bankAccount']>;
}

function PendingAccountActions({ review, bankAccount }: PendingAccountProps): ReactNode {
  const { id: bankAccountId, needsMemberConfirmation } = bankAccount;
  const contacts = [review.email, review.phone && formatPhone(review.phone)].filter(Boolean);
  const sendDecision = (body: BankAccountDecision): Promise<unknown> =>
    callApi(staffBankAccountsApi.decideBankAccount, { params: { bankAccountId }, body });
  return (
    <>
      {!isValidNuban(bankAccount.bankCode, bankAccount.accountNumber) && (
        <Banner
          tone="warning"
          message="The check digit does not fit this bank. That is normal only for a wallet."
        />
      )}
      {needsMemberConfirmation && (
        <Banner
          title="An agent entered this account"
          message={`Confirm it with the member: ${contacts.join(' or ')}.`}
        />
      )}
      <Inline justify="end">
        <ReasonDialog
          trigger={{ label: 'Reject account', tone: 'danger' }}
          title="Reject this bank account?"
          help="The member reads this, and can then add another account."
          submitLabel="Reject"
          successMessage="Bank account rejected."
          onSubmit={({ reason }) => sendDecision({ status: 'rejected', reason })}
        />
        <FormDialog
          trigger={{
            label: 'Verify account',
            variant: review.status === 'verified' ? 'gradient' : 'tinted',
            disabled: review.status === 'rejected',
          }}
          title="Verify this bank account?"
          description={`You confirm that it is held by ${review.fullName}, and that the name and date of birth match the ID. Withdrawals will be paid into it.`}
          submitLabel="Verify"
          successMessage="Bank account verified."
          schema={bankAccountApprovalSchema}
          initialValues={{ status: 'verified', isConfirmedWithMember: false }}
          onSubmit={sendDecision}
        >
          {(form) =>
            needsMemberConfirmation && (
              <CheckboxField
                label="The member has confirmed this account to me"
                {...form.bindField('isConfirmedWithMember')}
              />
            )
          }
        </FormDialog>
      </Inline>
    </>
  );
}

/** Renders nothing for an employer, who is not sent the bank account. */
export function BankAccountCard({ review }: { review: KycReview }): ReactNode {
  const { bankAccount } = review;
  if (!bankAccount) return null;
  return (
    <Card title="Bank account" actions={<StatusLabel {...KYC_STATUS_LABELS[bankAccount.status]} />}>
      <DetailList
        items={[
          { label: 'Bank', value: bankAccount.bankName },
          { label: 'Account number', value: bankAccount.accountNumber },
          { label: 'Account name', value: bankAccount.accountName },
          { label: 'Reason given', value: bankAccount.rejectReason },
        ]}
      />
      {bankAccount.status === 'pending' && (
        <PendingAccountActions key={bankAccount.id} review={review} bankAccount={bankAccount} />
      )}
    </Card>
  );
}
