import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { type ColorName, usePalette } from '../../theme';

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control that holds it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Ionicons name={name} size={size} color={palette[color]} aria-hidden />
  );
}
