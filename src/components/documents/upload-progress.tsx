import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, ProgressMeter, Text } from '@/components/ui';
import { SPACE } from '@/constants/tokens';

/** `label` names the document. `fraction` runs from 0 to 1. */
export function UploadProgress({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactNode {
  return (
    <View style={styles.progress}>
      <Inline justify="space-between">
        <Text variant="strong">{label}</Text>
        <Text variant="label" tone="muted">
          {Math.round(fraction * 100)}% sent
        </Text>
      </Inline>
      <ProgressMeter label={`${label} upload`} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACE[2] } });
