import { ApiError, getErrorMessage } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { ErrorBanner, Text } from '@/components/ui';
import type { PinAttempt } from '@/hooks/use-pin-attempt';

/** Only a failed connection offers Retry: repeating a wrong PIN would use up another try. */
export function PinFeedback({ attempt }: { attempt: PinAttempt }): ReactNode {
  const { error, retryAttempt } = attempt;
  if (!error) return null;
  if (error instanceof ApiError && error.kind !== 'refused') {
    return <ErrorBanner error={error} onRetry={retryAttempt} />;
  }
  return (
    <Text role="alert" aria-live="assertive" variant="strong" tone="danger" align="center">
      {getErrorMessage(error)}
    </Text>
  );
}
