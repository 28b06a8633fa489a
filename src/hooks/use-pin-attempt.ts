import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

const RETRY_TIMEOUT_MS = 60_000;

export interface PinAttempt {
  error: Error | null;
  isBusy: boolean;
  startAttempt: (submit: () => unknown) => void;
  retryAttempt: () => void;
}

/** One submission of a PIN. Retry expires, or it would open an unattended phone for anyone. */
export function usePinAttempt(): PinAttempt {
  const { mutate, reset, error, isPending, variables, submittedAt } = useMutation({
    mutationFn: async (submit: () => unknown) => {
      await submit();
    },
    gcTime: 0,
  });

  useEffect(() => {
    if (!error) return;
    const timer = setTimeout(reset, RETRY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [error, reset]);

  return {
    error,
    isBusy: isPending,
    startAttempt: mutate,
    retryAttempt() {
      // The timer above does not run while the app is in the background.
      if (variables && Date.now() - submittedAt < RETRY_TIMEOUT_MS) mutate(variables);
      else reset();
    },
  };
}
