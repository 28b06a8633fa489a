import { ApiError } from '@rumbu/contract';
import { KYC_STATUS_LABELS } from '@rumbu/contract/api/kyc';
import type { ReactNode } from 'react';
import { ButtonLink, Card, DetailList, QueryView, StatusLabel } from '../kit';
import { useKycReview } from './review-query';

export function KycPanel({ memberId }: { memberId: string }): ReactNode {
  const query = useKycReview(memberId);
  const hasNotSubmitted = query.error instanceof ApiError && query.error.status === 404;
  if (hasNotSubmitted) return null;
  return (
    <Card
      title="KYC and bank"
      actions={<ButtonLink label="Review" size="small" to={`/kyc/${memberId}`} />}
    >
      <QueryView query={query}>
        {({ maskedNationalId, bankAccount }) => (
          <DetailList
            items={[
              { label: 'National ID', value: maskedNationalId },
              { label: 'Bank', value: bankAccount?.bankName },
              {
                label: 'Bank account',
                value: bankAccount && <StatusLabel {...KYC_STATUS_LABELS[bankAccount.status]} />,
              },
            ]}
          />
        )}
      </QueryView>
    </Card>
  );
}
