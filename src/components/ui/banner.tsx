import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  primary: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

export interface BannerProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** `strip` spans the window with square corners, for the banners above every screen. */
  variant?: 'card' | 'strip';
  /** Sits beside the message, or below it when there is a title. */
  action?: Action;
  onDismiss?: () => void;
}

export function Banner(props: BannerProps): ReactNode {
  const { title, message, tone = 'info', variant = 'card', action, onDismiss } = props;
  const backgroundColor = usePalette().tones[tone].tint;
  const hasTitle = title !== undefined;
  const actionLink = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, hasTitle && styles.actionBelow]}
    >
      <Text variant="strong" tone={tone} style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, variant === 'card' && styles.card, { backgroundColor }]}
    >
      <View style={hasTitle && styles.iconBesideTitle}>
        <Icon name={props.icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      </View>
      <View style={styles.body}>
        {hasTitle && <Text variant="strong">{title}</Text>}
        <Text>{message}</Text>
        {hasTitle && actionLink}
      </View>
      {!hasTitle && actionLink}
      {onDismiss && <IconButton icon="x" label="Dismiss" tone={tone} onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE[3],
    paddingHorizontal: SPACE[4],
  },
  card: { borderRadius: CORNER.field },
  iconBesideTitle: { alignSelf: 'flex-start', paddingTop: SPACE[3] },
  body: { flex: 1, gap: 2, paddingVertical: SPACE[3] },
  action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  actionBelow: { alignSelf: 'flex-start', marginTop: -SPACE[2], marginBottom: -SPACE[3] },
  actionLabel: { textDecorationLine: 'underline' },
});
