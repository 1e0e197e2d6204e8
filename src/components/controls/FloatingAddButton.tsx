import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useContentInsets } from '../../hooks/useContentInsets';
import { GUTTER, SIZE } from '../../theme';
import { CircleButton } from './CircleButton';

type Props = { accessibilityLabel: string; onPress: () => void };

/** A list under it needs `SIZE.floatingButton` of extra bottom padding. */
export function FloatingAddButton(props: Props): ReactElement {
  const { paddingBottom } = useContentInsets();
  return (
    <CircleButton
      {...props}
      icon="add"
      iconSize={26}
      style={[styles.button, { bottom: paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER.screen,
    width: SIZE.floatingButton,
    height: SIZE.floatingButton,
  },
});
