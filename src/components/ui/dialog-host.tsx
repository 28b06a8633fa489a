import Feather from '@expo/vector-icons/Feather';
import { DARK_PALETTE } from '@rumbu/contract/design';
import { useMemo, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from '@/config/paper-theme';
import { usePalette } from '@/contexts/appearance';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon({ name, color, size }) {
    // The calendar asks for Material's menu-up and menu-down, which Feather calls chevrons.
    const glyphName = String(name).replace('menu-', 'chevron-') as keyof typeof Feather.glyphMap;
    return <Feather name={glyphName} color={color} size={size} />;
  },
};

/** Fills its parent, themes the Paper components in `children`, and draws their dialogs on top. */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  const palette = usePalette();
  const theme = useMemo(() => createPaperTheme(palette, palette === DARK_PALETTE), [palette]);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
