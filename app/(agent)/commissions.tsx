import type { ReactNode } from 'react';
import { CommissionStatement } from '@/components/agent/commissions/commission-statement';
import { Screen } from '@/components/common/screen';

export default function CommissionsScreen(): ReactNode {
  return (
    <Screen overline="Your earnings" title="Commissions" isScrollable={false}>
      <CommissionStatement />
    </Screen>
  );
}
