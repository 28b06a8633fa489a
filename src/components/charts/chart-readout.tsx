import { formatNaira } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure, Inline, Text } from '@/components/ui';
import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import type { ChartPoint, ChartProps } from './chart-data';

interface ChartReadoutProps extends Pick<ChartProps, 'series' | 'size'> {
  point: ChartPoint;
}

/** The exact figures of the selected point. It is also the chart's legend. */
export function ChartReadout({ point, series = [], size }: ChartReadoutProps): ReactNode {
  const { tones } = usePalette();
  return (
    <View style={styles.readout}>
      <Figure
        label={point.title}
        value={formatNaira(point.total)}
        size={size === 'compact' ? 'section' : 'title'}
      />
      {series.length > 0 && (
        <Inline>
          {series.map(({ label, tone }, index) => (
            <View key={label} accessible style={styles.part}>
              <View style={[styles.swatch, { backgroundColor: tones[tone].color }]} />
              <View>
                <Text variant="caption" tone="muted">
                  {label}
                </Text>
                <Text variant="label">{formatNaira(point.parts?.[index] ?? '0')}</Text>
              </View>
            </View>
          ))}
        </Inline>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: SPACE[2] },
  part: { minWidth: '45%', flexDirection: 'row', gap: SPACE[2] },
  swatch: { width: SPACE[1], marginVertical: 2, borderRadius: CORNER.round },
});
