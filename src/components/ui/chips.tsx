import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  unselectedColor?: string;
  style?: StyleProp<ViewStyle>;
}

function Chip({ label, isSelected, onPress, unselectedColor, style }: ChipProps): ReactNode {
  const selectedColor = usePalette().tones.primary.color;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View
        style={[styles.pill, { backgroundColor: isSelected ? selectedColor : unselectedColor }]}
      >
        <Text variant="label" align="center" tone={isSelected ? 'onPrimary' : 'neutral'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

function renderChips<Value extends string>(
  { options, value, onChange }: ChoiceProps<Value>,
  appearance: Pick<ChipProps, 'unselectedColor' | 'style'>,
): ReactNode {
  return options.map((option) => (
    <Chip
      {...appearance}
      key={option.value}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A scrolling line of filters, one of which is selected. */
export function ChipGroup<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const unselectedColor = usePalette().tones.neutral.tint;
  return (
    <View role="radiogroup" aria-label={props.label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {renderChips(props, { unselectedColor })}
      </ScrollView>
    </View>
  );
}

/** Two to four choices that share the full width. */
export function SegmentedControl<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  const backgroundColor = usePalette().tones.neutral.tint;
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.segments, { backgroundColor }]}>
      {renderChips(props, { style: styles.segment })}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingVertical: SPACE[1] },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE[4],
    borderRadius: CORNER.round,
  },
  chips: { gap: SPACE[2] },
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACE[1],
    borderRadius: CORNER.large,
  },
  segment: { flexGrow: 1 },
});
