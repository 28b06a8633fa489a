import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { queryClient } from '@/config/query-client';
import { AppearanceProvider, usePalette } from '@/contexts/appearance';
import { loadPreferences } from '@/services/preferences';
import { ConnectionBanner } from './connection-banner';

function WindowFrame({ children }: PropsWithChildren): ReactNode {
  const backgroundColor = usePalette().page;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.window, { backgroundColor }]}>
      <ConnectionBanner />
      {children}
    </SafeAreaView>
  );
}

/** What surrounds every screen, signed in or not: providers, safe area and the offline banner. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // The app is usable with the default preferences, so a failure does not block it.
    void Promise.allSettled([loadPreferences()]).then(() => setIsReady(true));
  }, []);
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {isReady && (
          <AppearanceProvider>
            <WindowFrame>{children}</WindowFrame>
          </AppearanceProvider>
        )}
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
