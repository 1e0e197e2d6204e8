import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  type ColorName,
  type TextVariant,
  TYPOGRAPHY,
  usePalette,
} from '../theme';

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
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: palette[color] }, style]}
    />
  );
}
