import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  greeting: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  detail: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 21 },
  calloutStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  section: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The 200% that WCAG requires. At iOS's 357%, a row fits less than one word. */
export const MAX_FONT_SCALE = 2;

/** Text in bars of a fixed height scales up to this multiplier. */
export const BAR_MAX_FONT_SCALE = 1.3;
