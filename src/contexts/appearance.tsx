import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@rumbu/contract/design';
import { StatusBar } from 'expo-status-bar';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { usePreference } from '@/hooks/use-preference';
import { useRequiredContext } from '@/hooks/use-required-context';

const PaletteContext = createContext<Palette | null>(null);

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const [theme] = usePreference('theme');
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useRequiredContext(PaletteContext, 'PaletteContext');
}
