import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_WIDTH, CORNER, ELEVATION, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';

interface SheetProps extends PropsWithChildren {
  /** When false, `children` fill the parent. They keep their state when this changes. */
  isFramed: boolean;
  /** When false, the framed sheet is only as tall as `children`. */
  isFullHeight: boolean;
}

/** The raised panel that holds a one-column screen on a tablet. */
export function Sheet({ isFramed, isFullHeight, children }: SheetProps): ReactNode {
  const { page, hairline, tones } = usePalette();
  const backdropStyle = [styles.backdrop, { backgroundColor: tones.neutral.tint }];
  const panelStyle = [
    styles.panel,
    isFullHeight && styles.fill,
    { backgroundColor: page, borderColor: hairline },
  ];
  return (
    <View style={isFramed ? backdropStyle : styles.fill}>
      <View style={isFramed ? panelStyle : styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, alignItems: 'center', padding: SPACE[6] },
  panel: {
    width: '100%',
    maxWidth: CONTENT_WIDTH.form,
    flexShrink: 1,
    padding: SPACE[2],
    borderRadius: CORNER.large,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: ELEVATION.raised,
  },
});
