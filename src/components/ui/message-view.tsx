import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';

export interface MessageViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** A centred disc, title, line and button: the layout of empty states, errors and results. */
export function MessageView({ icon, tone, title, message, action }: MessageViewProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACE[3],
    paddingHorizontal: SPACE[4],
    paddingVertical: SPACE[6],
  },
  message: { maxWidth: 380, marginTop: -SPACE[1] },
  action: { minWidth: 160, marginTop: SPACE[1] },
});
