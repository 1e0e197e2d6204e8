import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SIZE, TONES, usePalette } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const ICONS_BY_TONE = {
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

type Props = {
  tone: keyof typeof ICONS_BY_TONE;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

/** A message in the layout. Screen readers announce the `danger` tone. */
export function InlineBanner({
  tone,
  message,
  icon = ICONS_BY_TONE[tone],
  action,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];

  useAnnouncement(tone === 'danger' ? message : null);

  return (
    <View
      style={[styles.banner, { backgroundColor: palette[background] }, style]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="section" color={foreground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '45%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
