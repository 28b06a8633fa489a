import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { useInvalidFieldRef } from './form-scroll-view';
import { Text } from './text';

export interface FieldFrameProps {
  label?: string;
  help?: string;
  error?: string;
}

/** The label above a control, and its help or error below. */
export function FieldFrame({
  label,
  help,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  const frameRef = useInvalidFieldRef(error !== undefined);
  const message = error ?? help;
  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {label !== undefined && (
        <Text aria-hidden variant="label" tone="muted" style={styles.text}>
          {label}
        </Text>
      )}
      {children}
      {message !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          tone={error ? 'danger' : 'muted'}
          style={styles.text}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

export function useFieldBoxStyle(hasError: boolean, isFocused: boolean): StyleProp<ViewStyle> {
  const { inset, fieldBorder, tones } = usePalette();
  const restingColor = isFocused ? tones.primary.color : fieldBorder;
  return [
    styles.box,
    { backgroundColor: inset, borderColor: hasError ? tones.danger.color : restingColor },
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  text: { paddingHorizontal: SPACE[1] },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[3],
    paddingLeft: SPACE[4],
    paddingRight: SPACE[1],
    borderRadius: CORNER.field,
    borderWidth: 1.5,
  },
});
