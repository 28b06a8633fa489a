import type { ReactNode } from 'react';
import { DaySheet } from '@/components/agent/queue/day-sheet';
import { Screen } from '@/components/common/screen';

export default function DaySheetScreen(): ReactNode {
  return (
    <Screen overline="On this phone" title="Day sheet" isScrollable={false}>
      <DaySheet />
    </Screen>
  );
}
