import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/auth-screen';
import { BIOMETRIC_LABELS } from '@/components/auth/biometric-labels';
import { Button, ErrorBanner, IconDisc } from '@/components/ui';
import { useSession } from '@/contexts/session';

export default function BiometricsOfferScreen(): ReactNode {
  const { biometricsOffer, enableBiometrics, closeBiometricsOffer } = useSession();
  const { mutate, error, isPending } = useMutation({
    mutationFn: enableBiometrics,
    onSuccess: closeBiometricsOffer,
  });
  if (!biometricsOffer) return null;
  const { icon, label } = BIOMETRIC_LABELS[biometricsOffer];
  return (
    <AuthScreen
      graphic={<IconDisc icon={icon} size={88} />}
      title={`${label}?`}
      message={`It is quicker than your PIN. Anyone whose ${biometricsOffer} is saved on this phone could open Rumbu, so skip this on a shared phone.`}
    >
      <ErrorBanner error={error} onRetry={mutate} />
      <Button label="Turn on" size="large" isBusy={isPending} onPress={mutate} />
      <Button label="Not now" variant="grey" onPress={closeBiometricsOffer} />
    </AuthScreen>
  );
}
