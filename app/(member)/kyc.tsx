import { useState, type ReactNode } from 'react';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { KycStatusScreen } from '@/components/kyc/kyc-status-screen';
import { KycWizard } from '@/components/kyc/kyc-wizard';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { getScanPollInterval } from '@/services/documents';
import { kycQuery } from '@/services/kyc';

export default function KycScreen(): ReactNode {
  const query = useScreenQuery({
    ...kycQuery,
    // The office can decide at any moment, so cached data is never treated as fresh.
    staleTime: 0,
    refetchInterval: ({ state: { data } }) =>
      getScanPollInterval([data?.submission?.idDocument, data?.submission?.selfieDocument]),
  });
  // Resubmitting adds a newer event, which ends the correction.
  const [correctedEventId, setCorrectedEventId] = useState<string>();
  const kyc = query.data;
  if (!kyc) {
    return (
      <Screen overline="KYC" title="Your identity">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const { status, submission, events } = kyc;
  const latestEventId = events.at(-1)?.id;
  if (status === 'none' || !submission || correctedEventId === latestEventId)
    return <KycWizard kyc={kyc} />;
  return (
    <KycStatusScreen
      {...kyc}
      status={status}
      submission={submission}
      onCorrect={() => setCorrectedEventId(latestEventId)}
      onRefresh={query.refetch}
    />
  );
}
