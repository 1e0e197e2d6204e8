import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { Touchable } from '../../components/primitives/Touchable';
import { SIZE } from '../../theme';

type Props = {
  /** Muted text before `label`. */
  prompt?: string;
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function TextLink({
  prompt,
  label,
  onPress,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.link, style]}
    >
      <AppText variant="callout" color="textMuted" style={styles.text}>
        {prompt && `${prompt} `}
        <AppText variant="calloutStrong">{label}</AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
  text: { textAlign: 'center' },
});
