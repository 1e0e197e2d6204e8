import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  createFloatingStyle,
  createThemedHook,
  RADIUS,
  SIZE,
} from '../../theme';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import type { IconButtonProps } from './IconButton';

export function CircleButton({
  icon,
  accessibilityLabel,
  onPress,
  iconSize = 22,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.circle, style]}
    >
      <Icon name={icon} size={iconSize} />
    </Touchable>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    circle: {
      ...createFloatingStyle(palette),
      width: SIZE.circleButton,
      height: SIZE.circleButton,
      borderRadius: RADIUS.capsule,
      alignItems: 'center',
      justifyContent: 'center',
    },
  }),
);
