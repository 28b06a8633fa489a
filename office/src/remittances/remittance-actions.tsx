import { formatCount, formatNaira } from '@rumbu/contract';
import {
  bankCreditSchema,
  remittancesApi,
  type Remittance,
} from '@rumbu/contract/staff/remittances';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { callApi, policyQuery } from '../api';
import { ConfirmDialog, FormDialog, Progress, ReasonDialog, TextField } from '../kit';
import { useStaffUser } from '../shell/session';

const POSTING_TIMEOUT_MS = 3 * 60_000;

/** The decisions on a remittance that awaits payment. */
export function RemittanceActions({ remittance }: { remittance: Remittance }): ReactNode {
  const { id: remittanceId, reference, rowCount, total } = remittance;
  const params = { remittanceId };
  const contributions = formatCount(rowCount, 'contribution');
  const { role } = useStaffUser();
  const supportEmail = useQuery(policyQuery).data?.support.email;

  if (role === 'employer') {
    return (
      <ConfirmDialog
        trigger={{ label: 'Cancel remittance', tone: 'danger' }}
        title={`Cancel ${reference}?`}
        description={`Nothing will be posted. If you have already sent the money, write to ${supportEmail ?? 'us'} before you cancel.`}
        submitLabel="Cancel remittance"
        successMessage="Remittance cancelled."
        dismissLabel="Keep it"
        tone="danger"
        onSubmit={() => callApi(remittancesApi.cancelRemittance, { params })}
      />
    );
  }

  return (
    <>
      <ReasonDialog
        trigger={{ label: 'Reject', tone: 'danger' }}
        title={`Reject ${reference}?`}
        help="The employer reads this."
        submitLabel="Reject"
        successMessage="Remittance rejected."
        onSubmit={(body) => callApi(remittancesApi.rejectRemittance, { params, body })}
      />
      <FormDialog
        trigger={{ label: 'Confirm bank credit', variant: 'gradient' }}
        title="Confirm bank credit"
        description={`Find ${formatNaira(total)} quoting ${reference} on the bank statement. Confirming posts ${contributions} at once.`}
        schema={bankCreditSchema}
        initialValues={{ amountReceived: '', bankReference: '' }}
        submitLabel="Confirm and post"
        successMessage={`${contributions} posted.`}
        onSubmit={(body) =>
          callApi(remittancesApi.confirmRemittance, { params, body, timeoutMs: POSTING_TIMEOUT_MS })
        }
      >
        {(form) => (
          <>
            <TextField
              label="Amount received"
              inputMode="decimal"
              {...form.bindField('amountReceived')}
            />
            <TextField label="Bank reference" {...form.bindField('bankReference')} />
            {form.isSubmitting && (
              <Progress
                label={`Posting ${contributions}…`}
                caption="Either all of them post or none does. A long file can take a minute."
              />
            )}
          </>
        )}
      </FormDialog>
    </>
  );
}
