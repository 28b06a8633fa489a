import { useQuery } from '@tanstack/react-query';
import { useDevice } from '@/contexts/device';
import type { BiometricKind } from '@/device/types';

/** Null when the phone has none, and undefined until that is known. */
export function useBiometricKind(): BiometricKind | null | undefined {
  const { biometrics } = useDevice();
  return useQuery({
    queryKey: ['biometricKind'],
    queryFn: () => biometrics.getAvailableKind(),
    // The user may enrol a face or a finger in the phone's settings and come back.
    staleTime: 0,
  }).data;
}
