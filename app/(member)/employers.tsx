import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { LinkCard } from '@/components/employers/link-card';
import { RequestCard } from '@/components/employers/request-card';
import { MessageView } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { employersQuery } from '@/services/employers';

export default function EmployersScreen(): ReactNode {
  const query = useScreenQuery({ ...employersQuery, staleTime: 0 });
  return (
    <Screen overline="Your pension" title="Employers" onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ requests, links }) => (
          <>
            {requests.map((request) => (
              <RequestCard key={request.id} request={request} />
            ))}
            {links.map((link) => (
              <LinkCard key={link.id} link={link} />
            ))}
            {requests.length + links.length === 0 && (
              <MessageView
                icon="briefcase"
                title="No employer is linked"
                message="An employer can pay into your pension. Ask them to invite the email that you sign in with, and their request will show here."
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
