import { formatNaira, formatSignedNaira, sumAmounts } from '@rumbu/contract';
import type { Child } from '@rumbu/contract/api/children';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardGrid } from '@/components/common/card-grid';
import { Card, Figure, Inline } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { ChildCard } from './child-card';

export function ChildList({ items }: { items: readonly Child[] }): ReactNode {
  const maskAmounts = useAmountMask();
  const totalValue = sumAmounts(items.map(({ account }) => account.totalValue));
  const growth = sumAmounts(items.map(({ account }) => account.growth));
  return (
    <>
      <Card tone="primary">
        <Inline style={styles.figures}>
          <Figure
            label="Saved for them"
            value={maskAmounts(formatNaira(totalValue))}
            size="title"
            tone="primary"
            style={styles.figure}
          />
          <Figure
            label="Total growth"
            value={maskAmounts(formatSignedNaira(growth))}
            size="title"
            tone="primary"
            style={styles.figure}
          />
        </Inline>
      </Card>
      <CardGrid>
        {items.map((child) => (
          <ChildCard key={child.id} child={child} />
        ))}
      </CardGrid>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: SPACE[6] },
  figure: { minWidth: '40%', flexShrink: 1 },
});
