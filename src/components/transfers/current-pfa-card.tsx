import type { ReactNode } from 'react';
import { Card, Figure, Text } from '@/components/ui';

export function CurrentPfaCard({ pfaName }: { pfaName?: string | null }): ReactNode {
  if (!pfaName) return null;
  return (
    <Card tone="primary">
      <Figure label="Your pension is with" value={pfaName} size="figure" tone="primary" />
      <Text>
        This is your pension fund administrator (PFA), the company that invests your money.
      </Text>
    </Card>
  );
}
