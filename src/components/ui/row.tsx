import type { Tone } from '@rumbu/contract/design';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { StatusLabel } from './status-label';
import { Text, type TextTone } from './text';
import { Touchable } from './touchable';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon disc, for example with an avatar. */
  leading?: ReactNode;
  value?: string;
  valueTone?: TextTone;
  /** Sits beside the title, or below it when the text is large. */
  status?: ComponentProps<typeof StatusLabel>;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  /** Tints the row, when it is unread or selected. */
  isHighlighted?: boolean;
  onPress?: () => void;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function Row(props: RowProps): ReactNode {
  const { title, subtitle, icon, value, trailing, onPress } = props;
  const backgroundColor = usePalette().tones.primary.tint;
  const style = [styles.row, props.isHighlighted && { backgroundColor }];
  const content = (
    <>
      {props.leading ?? (icon && <IconDisc icon={icon} tone={props.tone} />)}
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="strong" tone={props.valueTone}>
              {value}
            </Text>
          )}
          {props.status && <StatusLabel {...props.status} />}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
        {props.children}
      </View>
      {trailing ?? (onPress && value === undefined && <Icon name="chevron-right" tone="muted" />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[3],
    paddingHorizontal: SPACE[4],
    paddingVertical: SPACE[3],
  },
  body: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE[2],
  },
  // A long title wraps before `value` does, so that the amounts of a list stay in one column.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '48%', maxWidth: '100%' },
});
