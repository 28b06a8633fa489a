import type { Palette } from '@rumbu/contract/design';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

/** Both modes extend `DefaultTheme`: importing `MD3DarkTheme` evaluates every Paper component. */
export function createPaperTheme(palette: Palette, isDark: boolean): MD3Theme {
  const { card, tones } = palette;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: tones.primary.color,
      onPrimary: palette.onPrimary,
      primaryContainer: tones.primary.tint,
      onPrimaryContainer: tones.primary.color,
      background: palette.page,
      onBackground: palette.text,
      surface: card,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.muted,
      surfaceDisabled: palette.inset,
      onSurfaceDisabled: palette.fieldBorder,
      outline: palette.fieldBorder,
      outlineVariant: palette.hairline,
      error: tones.danger.color,
      backdrop: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
