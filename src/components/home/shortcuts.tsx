import type { Tone } from '@rumbu/contract/design';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Text, Touchable, type IconName } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  href: Href;
}

/** A card of equal buttons, which wrap when the text is large. */
export function Shortcuts({ shortcuts }: { shortcuts: readonly Shortcut[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {shortcuts.map(({ label, icon, tone, href }) => (
        <Touchable key={label} onPress={() => router.push(href)} style={styles.shortcut}>
          <IconDisc icon={icon} tone={tone} size={48} />
          <Text variant="small" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingHorizontal: SPACE[1],
    paddingVertical: SPACE[2],
  },
  shortcut: {
    flexGrow: 1,
    minWidth: '24%',
    alignItems: 'center',
    gap: SPACE[2],
    paddingVertical: SPACE[2],
  },
});
