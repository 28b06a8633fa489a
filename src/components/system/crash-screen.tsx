import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { AppFrame } from '@/components/common/app-frame';
import { reportCrash } from '@/config/crash-reports';
import { queryClient } from '@/config/query-client';
import { BlockingScreen } from './blocking-screen';

/** The root layout's error boundary. It replaces that layout, so it mounts its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportCrash(error), [error]);

  function restartApp(): void {
    // A cached response may have caused the crash.
    queryClient.clear();
    void retry();
  }

  return (
    <AppFrame>
      <BlockingScreen
        icon="alert-triangle"
        tone="danger"
        title="Something went wrong"
        message="Rumbu could not show this screen. Your pension and anything saved on this phone are safe."
        action={{ label: 'Retry', onPress: restartApp }}
      />
    </AppFrame>
  );
}
