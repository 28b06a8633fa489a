import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/contexts/appearance';

export function PageBackground({ children }: PropsWithChildren): ReactNode {
  const { page, pageGlow } = usePalette();
  return (
    <View style={[styles.page, { backgroundColor: page }]}>
      {pageGlow && <LinearGradient colors={pageGlow} style={styles.glow} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 280 },
});
