import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { SIZE } from '../../theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

export type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
};

/** A muted icon in a full touch target, for use inside a field or a row. */
export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  iconSize,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={iconSize} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
