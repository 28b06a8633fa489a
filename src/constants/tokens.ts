import type { TextStyle } from 'react-native';

export const SPACE = { 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32 } as const;
export const GUTTER = SPACE[4];
export const CORNER = { small: 8, field: 16, card: 20, large: 24, round: 999 } as const;
export const ELEVATION = {
  card: '0 2px 6px rgba(0, 0, 0, 0.06)',
  raised: '0 6px 16px rgba(0, 0, 0, 0.12)',
} as const;

export const TOUCH_TARGET = 48;
export const TABLET_MIN_WIDTH = 768;
export const CONTENT_WIDTH = { form: 600, wide: 1120 } as const;

export const TEXT_STYLES = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '800', letterSpacing: -0.5 },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.3 },
  section: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  capitals: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
