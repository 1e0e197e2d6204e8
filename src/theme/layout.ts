import type { ViewStyle } from 'react-native';
import type { Palette } from './palette';

export const GUTTER = { screen: 16, row: 18, signIn: 24 };

export const RADIUS = {
  input: 8,
  button: 10,
  tile: 12,
  chip: 14,
  dialog: 16,
  composer: 26,
  detailCard: 28,
  sheet: 32,
  capsule: 999,
};

export const SIZE = {
  inlineButton: 38,
  touchTarget: 44,
  circleButton: 48,
  floatingButton: 52,
  header: 64,
  row: 60,
  tabBar: 60,
};

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Centres content and limits its width on tablets. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} satisfies ViewStyle;

/** The surface of circles, capsules and cards that float on the canvas. */
export function createFloatingStyle(palette: Palette): ViewStyle {
  return {
    backgroundColor: palette.card,
    boxShadow: `0 1px 12px ${palette.shadow}`,
  };
}
