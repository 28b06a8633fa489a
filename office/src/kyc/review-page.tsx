import { formatDateTime } from '@rumbu/contract';
import { getKycEventLabel, type KycEvent } from '@rumbu/contract/api/kyc';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { BankAccountCard } from '../bank-accounts/bank-account-card';
import { DocumentCard } from '../documents/document-card';
import { Card, Columns, Page, QueryView, Stack, Table, TwoLine, type Column } from '../kit';
import { IdentityCard } from './identity-card';
import { useKycReview } from './review-query';

const HISTORY_COLUMNS: Column<KycEvent>[] = [
  {
    header: 'Change',
    renderCell: (event) => <TwoLine title={getKycEventLabel(event)} caption={event.reason} />,
  },
  { header: 'When', align: 'end', renderCell: ({ createdAt }) => formatDateTime(createdAt) },
];

/** A member's details beside their documents, with both decisions. `back` is the queue it came from. */
export function ReviewPage({ back }: { back: { to: string; label: string } }): ReactNode {
  const { memberId = '' } = useParams();
  const query = useKycReview(memberId);
  return (
    <Page
      title={query.data?.fullName ?? 'Review'}
      description={query.data?.memberNumber}
      back={back}
    >
      <QueryView query={query}>
        {(review) => (
          <Columns key={review.id}>
            <Stack>
              <IdentityCard review={review} />
              <BankAccountCard review={review} />
              <Card title="History">
                <Table
                  label="KYC history"
                  columns={HISTORY_COLUMNS}
                  rows={review.events}
                  getRowKey={({ id }) => id}
                  empty={{ title: 'No changes yet' }}
                />
              </Card>
            </Stack>
            <Stack>
              <DocumentCard document={review.idDocument} />
              <DocumentCard document={review.selfieDocument} />
            </Stack>
          </Columns>
        )}
      </QueryView>
    </Page>
  );
}
