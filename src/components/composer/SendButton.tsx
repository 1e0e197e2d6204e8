import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedHook, RADIUS, SIZE } from '../../theme';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type Props = {
  accessibilityLabel: string;
  isDisabled: boolean;
  onPress: () => void;
};

export function SendButton({
  accessibilityLabel,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.circle, isDisabled && styles.disabledCircle]}>
        <Icon name="arrow-up" color={isDisabled ? 'textMuted' : 'onPrimary'} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    touchTarget: {
      width: SIZE.touchTarget,
      height: SIZE.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    circle: {
      width: SIZE.inlineButton,
      height: SIZE.inlineButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.capsule,
      backgroundColor: palette.primary,
    },
    disabledCircle: { backgroundColor: palette.selectedFill },
  }),
);
