import { getErrorMessage, isNetworkError } from '@rumbu/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner, getErrorIcon, MessageView, Spinner } from '@/components/ui';
import { SPACE } from '@/constants/tokens';
import { useIsScreenActive } from '@/hooks/use-is-screen-active';
import { useIsWaitNoticeable } from '@/hooks/use-is-wait-noticeable';

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

export function LoadingView(): ReactNode {
  const showsSpinner = useIsWaitNoticeable(useIsScreenActive());
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.loading}>
      {showsSpinner && <Spinner size={SPACE[8]} />}
    </View>
  );
}

/** The spinner, or the error with Retry, for a query that has no data yet. */
export function QueryFallback({ query }: { query: QueryState<unknown> }): ReactNode {
  if (!query.error) return <LoadingView />;
  const errorMessage = getErrorMessage(query.error);
  const isOffline = isNetworkError(query.error);
  return (
    <MessageView
      icon={getErrorIcon(query.error)}
      tone="danger"
      title={isOffline ? errorMessage : 'This did not load'}
      message={isOffline ? 'Check your signal or your data, then try again.' : errorMessage}
      action={{ label: 'Retry', isBusy: query.isFetching, onPress: () => void query.refetch() }}
    />
  );
}

/** Says that shown data could not be refreshed. The offline banner already covers a lost connection. */
export function RefreshErrorBanner({ query }: { query: QueryState<unknown> }): ReactNode {
  if (query.data === undefined || isNetworkError(query.error)) return null;
  return <ErrorBanner error={query.error} onRetry={query.refetch} />;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error and loaded states. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} />;
  return (
    <>
      <RefreshErrorBanner query={query} />
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({ loading: { height: 3 * SPACE[8], justifyContent: 'center' } });
