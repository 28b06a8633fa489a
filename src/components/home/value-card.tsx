import { formatDate, formatNaira, formatSignedNaira } from '@rumbu/contract';
import type { AccountFigures } from '@rumbu/contract/api/accounts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HideAmountsButton } from '@/components/common/hide-amounts-button';
import { Figure, HeadlineCard, Inline, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { useAmountMask } from '@/hooks/use-amount-mask';

export function ValueCard({ account }: { account: AccountFigures }): ReactNode {
  const { onGradient } = usePalette();
  const maskAmounts = useAmountMask();
  return (
    <HeadlineCard>
      <View>
        <Figure
          label="Total value"
          value={maskAmounts(formatNaira(account.totalValue))}
          size="display"
          tone="onGradient"
          style={styles.totalValue}
        />
        <Inline justify="space-between" style={styles.caption}>
          <Text variant="caption" tone="onGradient" style={styles.pfaName}>
            {account.pfaName}
          </Text>
          <Text variant="caption" tone="onGradient">
            Valued {formatDate(account.priceDate)}
          </Text>
        </Inline>
      </View>
      <View style={[styles.divider, { backgroundColor: onGradient }]} />
      <Inline>
        <Figure
          label="Balance"
          value={maskAmounts(formatNaira(account.balance))}
          tone="onGradient"
          style={styles.smallFigure}
        />
        <Figure
          label="Growth"
          value={maskAmounts(formatSignedNaira(account.growth))}
          tone="onGradient"
          style={styles.smallFigure}
        />
      </Inline>
      <View style={styles.hideSwitch}>
        <HideAmountsButton />
      </View>
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  totalValue: { gap: SPACE[1] },
  divider: { height: StyleSheet.hairlineWidth, opacity: 0.3, marginVertical: SPACE[1] },
  caption: { rowGap: 0 },
  pfaName: { flexShrink: 1 },
  smallFigure: { flexGrow: 1, minWidth: '45%' },
  hideSwitch: { position: 'absolute', top: SPACE[1], right: SPACE[2] },
});
