import type { Tone } from '@rumbu/contract/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import type { IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';

export interface TimelineStep {
  title: string;
  detail?: string;
  state: 'done' | 'current' | 'upcoming' | 'failed';
}

const STEP_MARKS: Record<TimelineStep['state'], { icon: IconName; tone: Tone; label: string }> = {
  done: { icon: 'check', tone: 'success', label: 'Done' },
  current: { icon: 'clock', tone: 'info', label: 'In progress' },
  upcoming: { icon: 'circle', tone: 'neutral', label: 'Still to come' },
  failed: { icon: 'x', tone: 'danger', label: 'Stopped' },
};

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  const backgroundColor = usePalette().hairline;
  return (
    <View role="list">
      {steps.map(({ title, detail, state }, index) => {
        const { icon, tone, label } = STEP_MARKS[state];
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View accessible role="img" aria-label={label} style={styles.track}>
              <IconDisc icon={icon} tone={tone} size={32} />
              {hasNextStep && <View style={[styles.connector, { backgroundColor }]} />}
            </View>
            <View style={[styles.body, hasNextStep && styles.spacedBody]}>
              <Text variant="strong" tone={state === 'upcoming' ? 'muted' : 'text'}>
                {title}
              </Text>
              {detail !== undefined && (
                <Text variant="caption" tone="muted">
                  {detail}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACE[3] },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  body: { flex: 1, paddingTop: SPACE[1] },
  spacedBody: { paddingBottom: SPACE[5] },
});
