import { staffTransfersApi, type StaffTransferDetail } from '@rumbu/contract/staff/transfers';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import { ConfirmDialog, ReasonDialog } from '../kit';
import { REASON_HELP } from '../requests/request-parts';

export function TransferActions({ transfer }: { transfer: StaffTransferDetail }): ReactNode {
  const { actions, memberName, fromPfaName, toPfaName, completion } = transfer;
  const params = { transferId: transfer.id };
  const rejectionEndpoint = actions.includes('revoke')
    ? staffTransfersApi.revokeApproval
    : staffTransfersApi.rejectTransfer;
  return (
    <>
      {(actions.includes('reject') || actions.includes('revoke')) && (
        <ReasonDialog
          trigger={{ label: 'Reject', tone: 'danger' }}
          title={`Reject the transfer for ${memberName}?`}
          description={`The pension stays with ${fromPfaName}.`}
          help={REASON_HELP}
          submitLabel="Reject"
          successMessage="Transfer rejected."
          onSubmit={(body) => callApi(rejectionEndpoint, { params, body })}
        />
      )}
      {actions.includes('startReview') && (
        <ConfirmDialog
          trigger={{ label: 'Start review' }}
          title="Start the review?"
          description={`${memberName} is told that the request is being checked, and can still cancel it.`}
          submitLabel="Start review"
          onSubmit={() => callApi(staffTransfersApi.startReview, { params })}
        />
      )}
      {actions.includes('approve') && (
        <ConfirmDialog
          trigger={{ label: 'Approve', variant: 'gradient' }}
          title={`Approve the move to ${toPfaName}?`}
          description={`${memberName} can no longer cancel. No money moves until an administrator completes the transfer.`}
          submitLabel="Approve"
          successMessage="Transfer approved."
          onSubmit={() => callApi(staffTransfersApi.approveTransfer, { params })}
        />
      )}
      {actions.includes('reinstate') && (
        <ReasonDialog
          trigger={{ label: 'Overrule' }}
          tone="primary"
          title={`Overrule the employer and approve the move to ${toPfaName}?`}
          help={REASON_HELP}
          submitLabel="Approve"
          successMessage="Rejection overruled."
          onSubmit={(body) => callApi(staffTransfersApi.reinstateTransfer, { params, body })}
        />
      )}
      {completion && (
        <ConfirmDialog
          trigger={{
            label: 'Complete transfer',
            variant: 'gradient',
            disabled: completion.blockers.length > 0,
          }}
          title={`Move this pension to ${toPfaName}?`}
          description={`Every unit at ${fromPfaName} is sold and the same value is bought at ${toPfaName}, at their latest prices. This cannot be undone.`}
          submitLabel="Complete transfer"
          successMessage="Transfer completed."
          onSubmit={() => callApi(staffTransfersApi.completeTransfer, { params })}
        />
      )}
    </>
  );
}
