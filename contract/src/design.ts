// Rumbu's colours and mark, shared by the app, the back office and statements.

export type Tone = 'neutral' | 'primary' | 'success' | 'danger' | 'warning' | 'info';
type Gradient = readonly [string, string];

export interface Palette {
  page: string;
  /** Fades from the top of the page. */
  pageGlow: Gradient | null;
  card: string;
  inset: string;
  hairline: string;
  fieldBorder: string;
  text: string;
  muted: string;
  onPrimary: string;
  onGradient: string;
  /** Translucent shapes and rules on a gradient. */
  gradientOverlay: string;
  backdrop: string;
  buttonGradient: Gradient;
  dangerGradient: Gradient;
  headlineGradient: Gradient;
  /** Each `color` keeps a contrast of 4.5 on its `tint`, on `card` and on `page`. */
  tones: Record<Tone, { color: string; tint: string }>;
}

export const LIGHT_PALETTE: Palette = {
  page: '#f8fafc',
  pageGlow: null,
  card: '#ffffff',
  inset: '#f1f5f9',
  hairline: '#e2e8f0',
  fieldBorder: '#cbd5e1',
  text: '#0f172a',
  muted: '#475569',
  onPrimary: '#ffffff',
  onGradient: '#ffffff',
  gradientOverlay: '#ffffff1a',
  backdrop: '#0f172a99',
  buttonGradient: ['#4f46e5', '#7c3aed'],
  dangerGradient: ['#b91c1c', '#dc2626'],
  headlineGradient: ['#0369a1', '#4f46e5'],
  tones: {
    neutral: { color: '#475569', tint: '#e9eef5' },
    primary: { color: '#4f46e5', tint: '#e0e7ff' },
    success: { color: '#047857', tint: '#d1fae5' },
    danger: { color: '#b91c1c', tint: '#fee2e2' },
    warning: { color: '#b45309', tint: '#fef3c7' },
    info: { color: '#0369a1', tint: '#e0f2fe' },
  },
};

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#0b1830',
  pageGlow: ['#122548', '#0b1830'],
  card: '#132a48',
  inset: '#1a3860',
  hairline: '#23406a',
  fieldBorder: '#335588',
  text: '#f8fafc',
  muted: '#a8b6c9',
  onPrimary: '#0b1830',
  gradientOverlay: '#a5b4fc1a',
  backdrop: '#020617b3',
  headlineGradient: ['#1e3a64', '#16294a'],
  tones: {
    neutral: { color: '#c3cedd', tint: '#a8b6c926' },
    primary: { color: '#a5b4fc', tint: '#a5b4fc26' },
    success: { color: '#34d399', tint: '#34d39926' },
    danger: { color: '#fca5a5', tint: '#fca5a526' },
    warning: { color: '#fbbf24', tint: '#fbbf2426' },
    info: { color: '#7dd3fc', tint: '#7dd3fc26' },
  },
};

/** A rumbu, the Hausa granary, with a coin-shaped opening. Drawn in a 48 × 48 box, filled even-odd. */
export const MARK_PATH =
  'M22.7 5.6a2 2 0 0 1 2.6 0l16 13.3c.9.7.4 2.1-.8 2.1h-33c-1.2 0-1.7-1.4-.8-2.1z' +
  'M11.6 23.5h24.8c1.1 1.9 1.6 4 1.6 6.2 0 5.4-3.3 9.9-8.2 12.3H18.2C13.3 39.6 10 35.1 10 29.7c0-2.2.5-4.3 1.6-6.2z' +
  'M24 27.5a4 4 0 1 0 0 8 4 4 0 0 0 0-8z';
