export const lightPalette = {
  canvas: '#f9fafb',
  card: '#ffffff',
  subtleFill: '#f3f4f6',
  inputFill: '#ffffff',
  selectedFill: '#ebebee',
  text: '#111827',
  textSecondary: '#374151',
  /** Too faint for `subtleFill` and `selectedFill`; use `textSecondary` there. */
  textMuted: '#6b7280',
  border: '#e5e7eb',
  separator: '#f3f3f3',
  primary: '#0f172a',
  /** Text on `primary`, `danger` and `success`. */
  onPrimary: '#ffffff',
  danger: '#dc2626',
  dangerFill: '#fef2f2',
  onDangerFill: '#b91c1c',
  success: '#0a7b0a',
  link: '#2563eb',
  warning: '#92400e',
  warningFill: '#fef3c7',
  scrim: 'rgba(0, 0, 0, 0.4)',
  shadow: 'rgba(0, 0, 0, 0.05)',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  canvas: '#101010',
  card: '#1f1f1f',
  subtleFill: '#2c2c2e',
  inputFill: '#1c1c1e',
  selectedFill: '#323236',
  text: '#f3f4f6',
  textSecondary: '#d1d5db',
  textMuted: '#9ca3af',
  border: '#3f3f46',
  separator: '#222222',
  primary: '#e2e8f0',
  onPrimary: '#0f172a',
  danger: '#f87171',
  dangerFill: '#450a0a',
  onDangerFill: '#f87171',
  success: '#4ade80',
  link: '#60a5fa',
  warning: '#fdc433',
  warningFill: '#3a2e0b',
  scrim: 'rgba(0, 0, 0, 0.68)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export type ColorPair = { foreground: ColorName; background: ColorName };

/** The colours of badges, chips and banners. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'subtleFill' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  success: { foreground: 'success', background: 'subtleFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
  danger: { foreground: 'onDangerFill', background: 'dangerFill' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;
