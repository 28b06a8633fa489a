import type { ReactNode } from 'react';
import { QueryView } from '@/components/common/query-view';
import { Card, Section, Text } from '@/components/ui';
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
      <Card>
        <QueryView query={query}>
          {({ valuations }) =>
            valuations.length > 0 ? (
              <ValueChart {...chartProps} label="Value over time" valuations={valuations} />
            ) : (
              <Text tone="muted">Growth shows here after the first contribution.</Text>
            )
          }
        </QueryView>
      </Card>
    </Section>
  );
}
