import { formatMonth, formatNaira, shiftMonth } from '@rumbu/contract';
import {
  COMMISSION_KIND_LABELS,
  COMMISSION_STATUS_LABELS,
  type Commission,
} from '@rumbu/contract/api/commissions';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '@/components/common/paged-list';
import { QueryFallback } from '@/components/common/query-view';
import { ResultCard } from '@/components/common/result-card';
import {
  ErrorBanner,
  IconButton,
  Inline,
  MessageView,
  Row,
  StatusLabel,
  Text,
} from '@/components/ui';
import { CORNER, GUTTER, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { useDashboard } from '@/hooks/use-agent-data';
import { useAmountMask } from '@/hooks/use-amount-mask';
import { usePagedScreenQuery, useScreenQuery } from '@/hooks/use-screen-query';
import { createCommissionListQuery, createCommissionTotalsQuery } from '@/services/commissions';
import { formatDayTitle } from '@/utils/day-title';

const TOTALLED_STATUSES = ['payable', 'pending'] as const;

function CommissionRow({ commission }: { commission: Commission }): ReactNode {
  const { kind, memberName, paymentReference, amount } = commission;
  const maskAmounts = useAmountMask();
  const status = COMMISSION_STATUS_LABELS[commission.status];
  return (
    <Row
      icon={kind === 'enrolment' ? 'user-plus' : 'arrow-down-left'}
      tone={status.tone}
      title={memberName}
      subtitle={`${COMMISSION_KIND_LABELS[kind]} · ${paymentReference}`}
      value={maskAmounts(formatNaira(amount))}
    >
      <StatusLabel {...status} />
    </Row>
  );
}

function MonthLines({ month }: { month: string }): ReactNode {
  const maskAmounts = useAmountMask();
  const lines = usePagedScreenQuery(createCommissionListQuery(month));
  const { data: totals, error, refetch } = useScreenQuery(createCommissionTotalsQuery(month));
  const header = totals ? (
    <ResultCard
      headline={{ label: 'Earned', value: maskAmounts(formatNaira(totals.earned)) }}
      details={TOTALLED_STATUSES.map((status) => ({
        label: COMMISSION_STATUS_LABELS[status].label,
        value: maskAmounts(formatNaira(totals[status])),
      }))}
    />
  ) : (
    !lines.error && <ErrorBanner error={error} onRetry={refetch} />
  );
  return (
    <PagedList
      query={lines}
      header={header}
      getGroupTitle={(commission) => formatDayTitle(commission.createdAt)}
      renderRow={(commission) => <CommissionRow commission={commission} />}
      empty={
        <MessageView
          icon="award"
          title="No commissions in this month"
          message="You earn on each contribution you record, and when a member you enrolled starts saving."
        />
      }
    />
  );
}

function MonthlyStatement({ currentMonth }: { currentMonth: string }): ReactNode {
  const [month, setMonth] = useState(currentMonth);
  const backgroundColor = usePalette().tones.neutral.tint;
  return (
    <>
      <Inline style={[styles.stepper, { backgroundColor }]}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Text role="heading" variant="section" align="center" style={styles.month}>
          {formatMonth(month)}
        </Text>
        <View style={styles.next}>
          {month < currentMonth && (
            <IconButton
              icon="chevron-right"
              label="Next month"
              onPress={() => setMonth(shiftMonth(month, 1))}
            />
          )}
        </View>
      </Inline>
      <MonthLines key={month} month={month} />
    </>
  );
}

export function CommissionStatement(): ReactNode {
  const query = useDashboard();
  if (!query.data) return <QueryFallback query={query} />;
  const { month } = query.data.commissions;
  return <MonthlyStatement key={month} currentMonth={month} />;
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: GUTTER, marginBottom: SPACE[3], borderRadius: CORNER.round },
  month: { flex: 1 },
  next: { width: TOUCH_TARGET },
});
