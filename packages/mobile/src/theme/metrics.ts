// Sizes in points, shared by both themes.

import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20 } as const;

export const radii = { tag: 6, field: 12, card: 14, sheet: 22, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

export const typography = {
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  caption: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const shadows = {
  floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)' },
  overlay: { boxShadow: '0 8px 28px rgba(0, 0, 0, 0.32)' },
  sheet: { boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.12)' },
} as const;
