import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  BAR_MAX_FONT_SCALE,
  RADIUS,
  type Tone,
  TONES,
  usePalette,
} from '../../theme';
import { AppText } from '../primitives/AppText';

type Props = { label: string; tone?: Tone; style?: StyleProp<ViewStyle> };

export function Badge({ label, tone = 'neutral', style }: Props): ReactElement {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.badge, { backgroundColor: palette[background] }, style]}
    >
      <AppText
        variant="badge"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.capsule,
  },
});
