import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@rumbu/contract/design';

function toColorVariables(palette: Palette): Record<string, string> {
  const variables: Record<string, string> = {
    '--page': palette.page,
    '--page-glow': palette.pageGlow?.[0] ?? palette.page,
    '--card': palette.card,
    '--inset': palette.inset,
    '--hairline': palette.hairline,
    '--field-border': palette.fieldBorder,
    '--text': palette.text,
    '--muted': palette.muted,
    '--on-primary': palette.onPrimary,
    '--on-gradient': palette.onGradient,
    '--gradient-overlay': palette.gradientOverlay,
    '--backdrop': palette.backdrop,
    '--button-start': palette.buttonGradient[0],
    '--button-end': palette.buttonGradient[1],
    '--danger-start': palette.dangerGradient[0],
    '--danger-end': palette.dangerGradient[1],
    '--headline-start': palette.headlineGradient[0],
    '--headline-end': palette.headlineGradient[1],
  };
  for (const [tone, { color, tint }] of Object.entries(palette.tones)) {
    variables[`--${tone}`] = color;
    variables[`--${tone}-tint`] = tint;
  }
  return variables;
}

/** Defines the shared palette as CSS variables that follow the system's colour scheme. */
export function applyPalette(): void {
  const darkColors = toColorVariables(DARK_PALETTE);
  for (const [name, lightColor] of Object.entries(toColorVariables(LIGHT_PALETTE))) {
    document.documentElement.style.setProperty(
      name,
      `light-dark(${lightColor}, ${darkColors[name]})`,
    );
  }
}
