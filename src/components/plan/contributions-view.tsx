import type { Account } from '@rumbu/contract/api/accounts';
import type { ContributionChartQuery } from '@rumbu/contract/api/reports';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AccountField } from '@/components/common/account-field';
import { QueryView } from '@/components/common/query-view';
import { KycRequired } from '@/components/kyc/kyc-required';
import { ChipGroup } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createContributionChartQuery } from '@/services/reports';
import { ContributionReport } from './contribution-report';

const PERIOD_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
] as const;

function AccountContributions({ accountId }: { accountId: string }): ReactNode {
  const [selection, setSelection] = useState<ContributionChartQuery>({
    period: 'month',
    pageIndex: 0,
  });
  const query = useScreenQuery({
    ...createContributionChartQuery(accountId, selection),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <ChipGroup
        label="Period"
        options={PERIOD_OPTIONS}
        value={selection.period}
        onChange={(period) => setSelection({ period, pageIndex: 0 })}
      />
      <QueryView query={query}>
        {(chart) => (
          <ContributionReport
            accountId={accountId}
            chart={chart}
            isOutdated={query.isPlaceholderData}
            onPageChange={(pageIndex) => setSelection({ period: chart.period, pageIndex })}
          />
        )}
      </QueryView>
    </>
  );
}

export function ContributionsView({ accounts }: { accounts: readonly Account[] }): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  const account = accounts.find(({ id }) => id === selectedId) ?? accounts[0];
  if (!account) return <KycRequired message="Your chart starts with your first contribution." />;
  return (
    <>
      <AccountField accounts={accounts} value={account.id} onChange={setSelectedId} />
      <AccountContributions key={account.id} accountId={account.id} />
    </>
  );
}
