import { getErrorMessage, isNetworkError, isRefusal } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { Banner } from './banner';
import type { IconName } from './icon';

export function getErrorIcon(error: unknown): IconName {
  return isNetworkError(error) ? 'wifi-off' : 'alert-circle';
}

/** Shows why an action failed, or nothing without an error. A refusal gets no Retry: it would repeat. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactNode {
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon={getErrorIcon(error)}
      message={getErrorMessage(error)}
      action={onRetry && !isRefusal(error) ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}
