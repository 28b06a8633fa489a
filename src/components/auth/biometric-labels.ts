import type { IconName } from '@/components/ui';
import type { BiometricKind } from '@/device/types';

export const BIOMETRIC_LABELS: Record<BiometricKind, { label: string; icon: IconName }> = {
  face: { label: 'Unlock with your face', icon: 'smile' },
  fingerprint: { label: 'Unlock with your fingerprint', icon: 'target' },
};
