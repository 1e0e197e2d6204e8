import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE, type Tone, TONES, usePalette } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  /** `field` is the squarer chip that holds a date or a time. */
  shape?: 'tag' | 'field';
  /** Makes the chip a radio button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  tone = 'neutral',
  shape = 'tag',
  isSelected,
  accessibilityLabel = label,
}: Props): ReactElement {
  const palette = usePalette();
  const { foreground, background } = TONES[isSelected ? 'primary' : tone];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          styles[shape],
          { backgroundColor: palette[background] },
        ]}
      >
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <AppText
          variant={shape === 'field' ? 'callout' : 'caption'}
          color={foreground}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    // Separates wrapped chips when large text makes them exceed minHeight.
    paddingVertical: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  tag: { borderRadius: RADIUS.chip },
  field: { borderRadius: RADIUS.input },
  label: { flexShrink: 1 },
});
