import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner, Row, SwitchRow } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useSession } from '@/contexts/session';
import { useBiometricKind } from '@/hooks/use-biometric-kind';
import { BIOMETRIC_LABELS } from './biometric-labels';

export function BiometricsRow(): ReactNode {
  const { isBiometricsEnabled, enableBiometrics, disableBiometrics } = useSession();
  const kind = useBiometricKind();
  const { mutate, error, isPending } = useMutation({
    mutationFn: isBiometricsEnabled ? disableBiometrics : enableBiometrics,
  });

  if (!kind) {
    const subtitle = kind === null ? 'Not set up on this phone, so your PIN is used' : undefined;
    return <Row icon="smile" tone="neutral" title="Face or fingerprint" subtitle={subtitle} />;
  }
  return (
    <View>
      <SwitchRow
        icon={BIOMETRIC_LABELS[kind].icon}
        title={BIOMETRIC_LABELS[kind].label}
        subtitle="Your PIN always works too"
        value={isBiometricsEnabled}
        isDisabled={isPending}
        onChange={() => mutate()}
      />
      {error && (
        <View style={styles.error}>
          <ErrorBanner error={error} onRetry={mutate} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ error: { padding: SPACE[4], paddingTop: 0 } });
