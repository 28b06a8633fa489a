import { MARK_PATH } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GradientFill, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';

export function Wordmark({ size = 'regular' }: { size?: 'regular' | 'large' }): ReactNode {
  const palette = usePalette();
  const tileSize = size === 'large' ? 48 : 32;
  return (
    <View accessible role="img" aria-label="Rumbu" style={styles.wordmark}>
      <View style={[styles.tile, { borderRadius: tileSize * 0.28 }]}>
        <GradientFill colors={palette.buttonGradient} />
        <View>
          <Svg width={tileSize} height={tileSize} viewBox="-7 -7 62 62">
            <Path d={MARK_PATH} fill={palette.onGradient} fillRule="evenodd" />
          </Svg>
        </View>
      </View>
      <Text variant={size === 'large' ? 'display' : 'title'} allowFontScaling={false}>
        rumbu
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACE[2] },
  tile: { overflow: 'hidden' },
});
