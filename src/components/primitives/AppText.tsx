import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
  usePalette,
} from '../../theme';

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: palette[color] }, style]}
    />
  );
}
