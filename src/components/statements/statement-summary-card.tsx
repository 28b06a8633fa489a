import { formatCount, groupThousands } from '@rumbu/contract';
import {
  MAX_STATEMENT_ROWS,
  STATEMENT_TOO_LONG_MESSAGE,
  type StatementSummary,
} from '@rumbu/contract/api/statements';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, DetailList, Row } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { formatPeriod, listSummaryFigures } from './statement-figures';

export function StatementSummaryCard({ summary }: { summary: StatementSummary }): ReactNode {
  const maskAmounts = useAmountMask();
  const figures = listSummaryFigures(summary).map((figure) => ({
    ...figure,
    value: figure.value && maskAmounts(figure.value),
  }));
  return (
    <>
      {summary.rowCount > MAX_STATEMENT_ROWS && (
        <Banner tone="warning" message={STATEMENT_TOO_LONG_MESSAGE} />
      )}
      <Card variant="rows">
        <Row
          icon="file-text"
          title={formatPeriod(summary)}
          subtitle={groupThousands(formatCount(summary.rowCount, 'transaction'))}
        />
        <View style={styles.figures}>
          <DetailList details={figures} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ figures: { padding: SPACE[4], gap: SPACE[3] } });
