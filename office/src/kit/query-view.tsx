import { getErrorMessage, isRefusal } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { AlertCircle } from 'react-feather';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface QueryViewProps<Data> {
  /** The result of `useQuery`. */
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** The loading, error and loaded states. A failed refetch keeps the data under a banner. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined) {
    return (
      <>
        <ErrorBanner error={error} onRetry={refetch} />
        {children(data)}
      </>
    );
  }
  if (error) {
    return (
      <EmptyState
        icon={AlertCircle}
        tone="danger"
        title={getErrorMessage(error)}
        action={!isRefusal(error) && <Button label="Retry" onClick={refetch} />}
      />
    );
  }
  return (
    <div role="progressbar" aria-label="Loading" className="loading">
      <span className="spinner" />
    </div>
  );
}
