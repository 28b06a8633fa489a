import { formatDate } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { staffKycApi, type Decision, type KycReview } from '@rumbu/contract/staff/kyc';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { callApi } from '../api';
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  DetailList,
  ErrorBanner,
  Inline,
  ReasonDialog,
  StatusLabel,
} from '../kit';

function NationalId({ review }: { review: KycReview }): ReactNode {
  const reveal = useMutation({
    mutationFn: () =>
      callApi(staffKycApi.revealNationalId, { params: { submissionId: review.id } }),
    gcTime: 0,
  });
  if (reveal.data) return reveal.data.nationalId;
  return (
    <Inline>
      {review.maskedNationalId}
      <Button
        label="Show"
        variant="text"
        size="small"
        isBusy={reveal.isPending}
        onClick={reveal.mutate}
      />
      <ErrorBanner error={reveal.error} />
    </Inline>
  );
}

function KycActions({ review }: { review: KycReview }): ReactNode {
  const { status, canOverrule, fullName } = review;
  if (status !== 'pending' && !canOverrule) return null;
  const endpoint = canOverrule ? staffKycApi.overruleKyc : staffKycApi.decideKyc;
  const sendDecision = (body: Decision): Promise<unknown> =>
    callApi(endpoint, { params: { submissionId: review.id }, body });
  return (
    <Inline justify="end">
      {status !== 'rejected' && (
        <ReasonDialog
          trigger={{ label: canOverrule ? 'Overrule and reject' : 'Reject KYC', tone: 'danger' }}
          title={`Reject KYC for ${fullName}?`}
          help="The member reads this, so say what to correct."
          submitLabel="Reject"
          successMessage="KYC rejected."
          onSubmit={({ reason }) => sendDecision({ status: 'rejected', reason })}
        />
      )}
      {status !== 'verified' && (
        <ConfirmDialog
          trigger={{
            label: canOverrule ? 'Overrule and approve' : 'Approve KYC',
            variant: 'gradient',
          }}
          title={`Approve KYC for ${fullName}?`}
          description="You confirm that the name, date of birth and number match the ID, and that the selfie shows the same person."
          submitLabel="Approve"
          successMessage="KYC approved."
          onSubmit={() => sendDecision({ status: 'verified' })}
        />
      )}
    </Inline>
  );
}

export function IdentityCard({ review }: { review: KycReview }): ReactNode {
  const { dateOfBirth, rejectReason } = review;
  return (
    <Card title="Identity" actions={<StatusLabel {...KYC_STATUS_LABELS[review.status]} />}>
      <DetailList
        items={[
          { label: 'Name', value: review.fullName },
          { label: 'Date of birth', value: dateOfBirth && formatDate(dateOfBirth) },
          { label: 'National ID', value: <NationalId review={review} /> },
          { label: 'PFA', value: review.pfaName },
          { label: 'Submitted by agent', value: review.agentName },
          { label: 'Decided by employer', value: review.employerName },
        ]}
      />
      {rejectReason && <Banner tone="warning" title="Reason given" message={rejectReason} />}
      <KycActions review={review} />
    </Card>
  );
}
