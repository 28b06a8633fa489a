import type { Tone } from '@rumbu/contract/design';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card, DetailList, IconDisc, Text, type Detail, type IconName } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

interface ReceiptCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  amountText: string;
  details: readonly Detail[];
}

/** The top card of a receipt. `children` go below the amount, for its status. */
export function ReceiptCard(props: ReceiptCardProps): ReactNode {
  const { icon, tone, title, amountText, details, children } = props;
  return (
    <Card>
      <View aria-live="polite" style={styles.summary}>
        <IconDisc icon={icon} tone={tone} size={56} />
        <Text role="heading" variant="strong" tone="muted" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="figure" align="center">
          {amountText}
        </Text>
        {children}
      </View>
      <Divider />
      <DetailList details={details} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACE[1], paddingVertical: SPACE[1] },
  title: { marginTop: SPACE[1] },
});
