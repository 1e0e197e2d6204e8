import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SIZE } from '../../../theme';

type Props = {
  icon: IconName;
  iconSize?: number;
  accessibilityLabel: string;
  onPress: () => void;
};

/** An icon at the right edge of a card's row. Its touch target extends into the card's padding. */
export function RowIconButton({
  icon,
  iconSize,
  accessibilityLabel,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={iconSize} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
