import Feather from '@expo/vector-icons/Feather';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@rumbu/contract/design';
import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  useMemo,
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from '@/config/paper-theme';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';
import { usePreference } from '@/hooks/use-preference';
import { useRequiredContext } from '@/hooks/use-required-context';

const PaletteContext = createContext<Palette | null>(null);

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon({ name, color, size }) {
    // The calendar asks for Material's menu-up and menu-down, which Feather calls chevrons.
    const glyphName = String(name).replace('menu-', 'chevron-') as keyof typeof Feather.glyphMap;
    return <Feather name={glyphName} color={color} size={size} />;
  },
};

export function AppearanceProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const [theme] = usePreference('theme');
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const isMotionReduced = useIsMotionReduced();
  const paperTheme = useMemo(
    () => ({ ...createPaperTheme(palette, isDark), animation: { scale: isMotionReduced ? 0 : 1 } }),
    [palette, isDark, isMotionReduced],
  );
  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useRequiredContext(PaletteContext, 'PaletteContext');
}
