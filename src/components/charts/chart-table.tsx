import { formatNaira } from '@rumbu/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, DetailList, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { formatParts, type ChartProps } from './chart-data';

/** The chart's text alternative: every point's figures, behind a button. */
export function ChartTable({ label, points, series }: ChartProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const buttonLabel = isOpen ? 'Hide the figures' : 'Show the figures';
  return (
    <>
      <Button
        variant="text"
        icon={isOpen ? 'chevron-up' : 'list'}
        label={buttonLabel}
        accessibleName={`${buttonLabel}: ${label}`}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.button}
      />
      {isOpen &&
        points.map((point) => (
          <View key={point.title}>
            <DetailList details={[{ label: point.title, value: formatNaira(point.total) }]} />
            {series && (
              <Text variant="caption" tone="muted">
                {formatParts(point, series)}
              </Text>
            )}
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginVertical: -SPACE[2] } });
