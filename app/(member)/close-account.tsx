import type { ReactNode } from 'react';
import { ClosureBlockers } from '@/components/closure/closure-blockers';
import { ClosureForm } from '@/components/closure/closure-form';
import { OpenClosureRequest } from '@/components/closure/open-closure-request';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { closureStatusQuery } from '@/services/closure';

const HEADER = { overline: 'Settings', title: 'Close account' };

export default function CloseAccountScreen(): ReactNode {
  const query = useScreenQuery(closureStatusQuery);
  const status = query.data;
  if (!status) {
    return (
      <Screen {...HEADER}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (status.latestRequest?.state !== 'open')
    return <ClosureForm header={HEADER} status={status} />;
  return (
    <Screen {...HEADER} onRefresh={query.refetch}>
      <OpenClosureRequest request={status.latestRequest} />
      <ClosureBlockers blockers={status.blockers} />
    </Screen>
  );
}
