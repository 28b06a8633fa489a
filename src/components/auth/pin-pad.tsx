import { PIN_LENGTH } from '@rumbu/contract/rules/sign-in';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, Spinner, Text, Touchable } from '@/components/ui';
import { CORNER, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { useIsWaitNoticeable } from '@/hooks/use-is-wait-noticeable';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinPadProps extends PropsWithChildren {
  isBusy: boolean;
  onComplete: (pin: string) => void;
}

/** Six dots over a keypad, with `children` between them. It clears itself after the last digit. */
export function PinPad({ isBusy, onComplete, children }: PinPadProps): ReactNode {
  const { tones, muted } = usePalette();
  const [digits, setDigits] = useState('');
  const showsSpinner = useIsWaitNoticeable(isBusy);

  function updateDigits(text: string): void {
    if (isBusy) return;
    const nextDigits = text.replace(/\D/g, '');
    const isComplete = nextDigits.length === PIN_LENGTH;
    setDigits(isComplete ? '' : nextDigits);
    if (isComplete) onComplete(nextDigits);
  }

  function renderDot(_item: unknown, index: number): ReactNode {
    const { color } = tones.primary;
    const colors =
      isBusy || index < digits.length
        ? { backgroundColor: color, borderColor: color }
        : { borderColor: muted };
    return <View key={index} style={[styles.dot, colors]} />;
  }

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        disabled={isBusy}
        onPress={() => updateDigits(digits + digit)}
        style={[styles.key, { backgroundColor: tones.neutral.tint }]}
      >
        <Text variant="title" maxFontSizeMultiplier={1.6}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.pad}>
      <View style={styles.dots}>
        {showsSpinner ? (
          <Spinner label="Checking" />
        ) : (
          Array.from({ length: PIN_LENGTH }, renderDot)
        )}
        {/* Receives a hardware keyboard's digits without opening the phone's own keyboard. */}
        <TextInput
          aria-label="PIN"
          value={digits}
          onChangeText={updateDigits}
          maxLength={PIN_LENGTH}
          inputMode="none"
          autoComplete="off"
          importantForAutofill="no"
          autoFocus
          caretHidden
          contextMenuHidden
          secureTextEntry
          style={[StyleSheet.absoluteFill, styles.hiddenInput]}
        />
      </View>
      <View style={styles.feedback}>{children}</View>
      {DIGIT_ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {[...row].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable
          aria-label="Delete last digit"
          disabled={digits === ''}
          onPress={() => updateDigits(digits.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="delete" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 340, alignSelf: 'center', gap: SPACE[2] },
  dots: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE[4],
  },
  dot: { width: 16, height: 16, borderRadius: CORNER.round, borderWidth: 1.5 },
  hiddenInput: { opacity: 0 },
  // Reserves two lines, so that a message does not move the keys under the thumb.
  feedback: { minHeight: 42 },
  row: { flexDirection: 'row', gap: SPACE[2] },
  key: {
    flex: 1,
    minHeight: 60,
    borderRadius: CORNER.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
