import { formatDate, formatNaira } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import { staffChildrenApi, type HandoverReview } from '@rumbu/contract/staff/children';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { callApi, createQuery } from '../api';
import { DocumentCard } from '../documents/document-card';
import {
  Card,
  Columns,
  ConfirmDialog,
  DetailList,
  EmptyState,
  MemberLink,
  Page,
  QueryView,
  ReasonDialog,
  Stack,
  StatusLabel,
} from '../kit';

function HandoverActions({ review }: { review: HandoverReview }): ReactNode {
  const { state, child, recipient } = review;
  if (state === 'completed') return <StatusLabel label="Handed over" tone="success" />;
  if (state === 'rejected') return <StatusLabel label="Rejected" tone="danger" />;
  const params = { handoverId: review.id };
  return (
    <>
      <ReasonDialog
        trigger={{ label: 'Reject', tone: 'danger' }}
        title="Reject this handover?"
        help="The parent reads this, and can ask again."
        submitLabel="Reject"
        successMessage="Handover rejected."
        onSubmit={(body) => callApi(staffChildrenApi.rejectHandover, { params, body })}
      />
      <ConfirmDialog
        trigger={{ label: 'Hand over', variant: 'gradient' }}
        title={`Move ${formatNaira(child.account.totalValue)} to ${recipient.fullName}?`}
        description="You confirm that this member is the child on the birth certificate. It cannot be undone."
        submitLabel="Hand over"
        successMessage="Pension handed over."
        onSubmit={() => callApi(staffChildrenApi.completeHandover, { params })}
      />
    </>
  );
}

function HandoverEvidence({ review }: { review: HandoverReview }): ReactNode {
  const { child, parent, recipient } = review;
  const certificates = child.documents.filter(({ scanStatus }) => scanStatus === 'clean');
  return (
    <Columns>
      <Stack>
        <Card title="Child">
          <DetailList
            items={[
              { label: 'Name', value: child.fullName },
              { label: 'Date of birth', value: formatDate(child.dateOfBirth) },
              { label: 'Parent', value: <MemberLink member={parent} /> },
              { label: 'Total value', value: formatNaira(child.account.totalValue) },
              { label: 'Reason for rejection', value: review.rejectReason },
            ]}
          />
        </Card>
        <Card title="Receiving member">
          <DetailList
            items={[
              { label: 'Name', value: <MemberLink member={recipient} /> },
              {
                label: 'Date of birth',
                value: recipient.dateOfBirth && formatDate(recipient.dateOfBirth),
              },
              { label: 'KYC', value: <StatusLabel {...KYC_STATUS_LABELS[recipient.kycStatus]} /> },
            ]}
          />
        </Card>
      </Stack>
      <Stack>
        {certificates.length === 0 && <EmptyState title="No birth certificate was uploaded" />}
        {certificates.map((document) => (
          <DocumentCard key={document.id} document={document} />
        ))}
      </Stack>
    </Columns>
  );
}

export function HandoverPage(): ReactNode {
  const { handoverId = '' } = useParams();
  const query = useQuery(createQuery(staffChildrenApi.getHandover, { params: { handoverId } }));
  return (
    <Page
      title={query.data?.child.fullName ?? 'Handover'}
      back={{ to: '/handovers', label: 'Handovers' }}
      actions={query.data && <HandoverActions review={query.data} />}
    >
      <QueryView query={query}>{(review) => <HandoverEvidence review={review} />}</QueryView>
    </Page>
  );
}
