import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Card, Row, Section } from '@/components/ui';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { createValueHistoryQuery } from '@/services/reports';
import { ValueChart } from './value-chart';

interface ValueHistoryCardProps {
  accountId: string;
  areAmountsHidden?: boolean;
}

export function ValueHistoryCard({ accountId, ...chartProps }: ValueHistoryCardProps): ReactNode {
  const query = useScreenQuery(createValueHistoryQuery(accountId));
  return (
    <Section title="Value over time">
      <QueryView query={query}>
        {({ valuations }) =>
          valuations.length > 0 ? (
            <Card>
              <ValueChart {...chartProps} label="Value over time" valuations={valuations} />
            </Card>
          ) : (
            <Card variant="rows">
              <Row
                icon="trending-up"
                tone="neutral"
                title="No growth yet"
                subtitle="It shows here after the first contribution."
              />
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}
