import type { Tone } from '@rumbu/contract/design';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { CORNER, ELEVATION, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';

interface CardProps extends ViewProps {
  /** `rows` drops the padding and draws a hairline between the children. */
  variant?: 'padded' | 'rows';
  /** Tints the card, for a summary. */
  tone?: Tone;
}

function separateRows(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

export function Card({
  variant = 'padded',
  tone,
  style,
  children,
  ...props
}: CardProps): ReactNode {
  const palette = usePalette();
  const fill = tone
    ? { backgroundColor: palette.tones[tone].tint }
    : { backgroundColor: palette.card, boxShadow: ELEVATION.card };
  return (
    <View {...props} style={[styles[variant], fill, style]}>
      {variant === 'rows' ? separateRows(children) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { borderRadius: CORNER.card, padding: SPACE[4], gap: SPACE[3] },
  rows: { borderRadius: CORNER.card, overflow: 'hidden' },
});
