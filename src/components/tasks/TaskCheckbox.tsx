import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedHook, GUTTER, RADIUS } from '../../theme';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type Props = { taskTitle: string; isChecked: boolean; onPress?: () => void };

export function TaskCheckbox({
  taskTitle,
  isChecked,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={`Complete ${taskTitle}`}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.ring, isChecked && styles.checkedRing]}>
        {isChecked && <Icon name="checkmark" size={16} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    touchTarget: {
      justifyContent: 'center',
      paddingLeft: GUTTER.row,
      paddingRight: 12,
    },
    ring: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderRadius: RADIUS.capsule,
      borderColor: palette.textMuted,
    },
    checkedRing: {
      borderColor: palette.success,
      backgroundColor: palette.success,
    },
  }),
);
