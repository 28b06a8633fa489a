import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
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

/** What surrounds every screen, signed in or not: providers, safe area, banners and notices. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // The app is usable without either, so a failure does not block it.
    void Promise.allSettled([loadPreferences(), loadFonts(Feather.font)]).then(() =>
      setIsReady(true),
    );
  }, []);
  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AppearanceProvider>
        <WindowFrame>{children}</WindowFrame>
      </AppearanceProvider>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
