import type { ReactNode } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { ReferralOverview } from '@/components/referrals/referral-overview';
import { ReferralRow } from '@/components/referrals/referral-row';
import { MessageView } from '@/components/ui';
import { usePagedScreenQuery } from '@/hooks/use-screen-query';
import { referralsQuery } from '@/services/referrals';

export default function ReferralsScreen(): ReactNode {
  const query = usePagedScreenQuery(referralsQuery);
  const summary = query.data?.pages[0]?.summary;
  return (
    <Screen overline="Invite friends" title="Referrals" isScrollable={false}>
      {summary ? (
        <PagedList
          query={query}
          header={<ReferralOverview summary={summary} />}
          getGroupTitle={() => 'Your referrals'}
          renderRow={(referral) => <ReferralRow referral={referral} />}
          empty={
            <MessageView
              icon="users"
              title="No referrals yet – share your code"
              message="Friends show here when you invite them or they join with your code."
            />
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
