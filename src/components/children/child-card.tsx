import { ADULT_AGE, formatCount, formatNaira, formatSignedNaira } from '@rumbu/contract';
import { CHILD_STATUS_LABELS, type Child } from '@rumbu/contract/api/children';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  Figure,
  Icon,
  Inline,
  ProgressMeter,
  StatusLabel,
  Text,
  Touchable,
} from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useAmountMask } from '@/hooks/use-amount-mask';

export function ChildCard({ child }: { child: Child }): ReactNode {
  const { id: childId, fullName, age, account } = child;
  const maskAmounts = useAmountMask();
  return (
    <Touchable
      style={styles.fill}
      onPress={() => router.push({ pathname: '/child', params: { childId } })}
    >
      <Card style={styles.fill}>
        <View style={styles.heading}>
          <Avatar fullName={fullName} />
          <View style={styles.name}>
            <Text variant="section">{fullName}</Text>
            <StatusLabel {...CHILD_STATUS_LABELS[child.status]} />
          </View>
          <Icon name="chevron-right" tone="muted" />
        </View>
        {child.status !== 'handedOver' && (
          <Inline>
            <Figure
              label="Total value"
              value={maskAmounts(formatNaira(account.totalValue))}
              style={styles.figure}
            />
            <Figure
              label="Growth"
              value={maskAmounts(formatSignedNaira(account.growth))}
              style={styles.figure}
            />
          </Inline>
        )}
        {age < ADULT_AGE && (
          <View style={styles.progress}>
            <ProgressMeter label="Time to handover" fraction={age / ADULT_AGE} />
            <Text variant="caption" tone="muted">
              {age === 0 ? 'Under a year old' : `${formatCount(age, 'year')} old`} · theirs at{' '}
              {ADULT_AGE}
            </Text>
          </View>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE[3] },
  name: { flex: 1, gap: SPACE[1] },
  figure: { minWidth: '45%', flexShrink: 1 },
  progress: { gap: SPACE[1] },
});
