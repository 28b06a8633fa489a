import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { Button, type Action } from './button';
import { Text } from './text';

interface SectionProps extends PropsWithChildren {
  title: string;
  variant?: 'capitals' | 'section';
  action?: Action;
}

export function Section({
  title,
  variant = 'capitals',
  action,
  children,
}: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant={variant}
          tone={variant === 'capitals' ? 'muted' : 'text'}
          style={styles.title}
        >
          {title}
        </Text>
        {action && <Button {...action} variant="text" style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE[2] },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingLeft: SPACE[1] },
  title: { flexGrow: 1, maxWidth: '100%' },
  action: { maxWidth: '100%', marginVertical: -SPACE[2] },
});
