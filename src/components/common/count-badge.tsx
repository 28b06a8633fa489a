import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';

const MAX_SHOWN_COUNT = 99;

/** Sits on the top right corner of its parent, whose accessible name must include the count. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const [backgroundColor] = usePalette().dangerGradient;
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      <Text variant="small" tone="onGradient" align="center" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 2,
    minWidth: 18,
    paddingHorizontal: SPACE[1],
    paddingVertical: 1,
    borderRadius: CORNER.round,
    pointerEvents: 'none',
  },
});
