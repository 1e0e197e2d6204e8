import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

type Props = {
  icon?: IconName;
  /** Small muted text above `label`. */
  caption?: string;
  label?: string;
  /** The colour of `icon` and `label`. */
  color?: ColorName;
  /** Content under `label`. */
  children?: ReactNode;
  /** A control or a value at the right. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
};

/** A row of a DetailCard. */
export function DetailRow({
  icon,
  caption,
  label,
  color = 'text',
  children,
  accessory,
  onPress,
  hasChevron = onPress !== undefined,
  accessibilityLabel,
}: Props): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.textColumn}>
        {caption ? (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        ) : null}
        {label ? <AppText color={color}>{label}</AppText> : null}
        {children}
      </View>
      {accessory}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textMuted" />
      )}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12 },
  textColumn: { flex: 1, gap: 2, paddingVertical: 12 },
});
