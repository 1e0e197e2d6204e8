import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import {
  createFloatingStyle,
  createThemedHook,
  RADIUS,
  SIZE,
} from '../../theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
};

export function CircleButton({
  icon,
  accessibilityLabel,
  onPress,
  iconSize = 22,
  style,
}: Props): ReactElement {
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
