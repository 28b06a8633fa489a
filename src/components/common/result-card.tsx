import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure, HeadlineCard, Inline } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';

interface LabelledValue {
  label: string;
  value: string;
}

export interface ResultCardProps {
  headline: LabelledValue;
  details: readonly LabelledValue[];
  /** A control beside the headline. */
  action?: ReactNode;
}

/** A headline card with one large figure over smaller ones. */
export function ResultCard({ headline, details, action }: ResultCardProps): ReactNode {
  const { onGradient } = usePalette();
  return (
    <HeadlineCard aria-live="polite">
      <Inline>
        <Figure
          {...headline}
          size={action ? 'figure' : 'display'}
          tone="onGradient"
          style={styles.headline}
        />
        {action}
      </Inline>
      <View style={[styles.divider, { backgroundColor: onGradient }]} />
      <Inline style={styles.details}>
        {details.map((detail) => (
          <Figure
            key={detail.label}
            {...detail}
            tone="onGradient"
            style={[styles.detail, details.length > 2 && styles.narrowDetail]}
          />
        ))}
      </Inline>
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1 },
  divider: { height: StyleSheet.hairlineWidth, opacity: 0.3 },
  details: { columnGap: SPACE[4] },
  detail: { minWidth: '45%', flexShrink: 1 },
  narrowDetail: { minWidth: '25%', flexGrow: 1 },
});
