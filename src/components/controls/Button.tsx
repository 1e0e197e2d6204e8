import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  type ColorName,
  DISABLED_OPACITY,
  RADIUS,
  SIZE,
  usePalette,
} from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text' | 'dangerText';

const COLORS_BY_VARIANT: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'selectedFill' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  text: { foreground: 'text' },
  dangerText: { foreground: 'danger' },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `pill` is the compact form, for empty states and rows. */
  shape?: 'block' | 'pill';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { foreground, background } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[shape],
        background && { backgroundColor: palette[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={palette[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant={shape === 'pill' ? 'section' : 'bodyStrong'}
        color={foreground}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  block: { minHeight: 48, borderRadius: RADIUS.button },
  pill: { minHeight: SIZE.touchTarget, borderRadius: RADIUS.capsule },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
});
