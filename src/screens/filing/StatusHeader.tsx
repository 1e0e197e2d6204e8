import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { Icon, type IconName } from '../../components/primitives/Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type ColorName, usePalette } from '../../theme';

const ICON_SIZE = 32;

type Props = {
  title: string;
  description: string;
  /** Without one, an activity indicator shows. */
  icon?: IconName;
  iconColor?: ColorName;
};

/** States a note's status at the top of Filing Result, and announces each change. */
export function StatusHeader({
  title,
  description,
  icon,
  iconColor = 'textMuted',
}: Props): ReactElement {
  const palette = usePalette();

  useAnnouncement(`${title} ${description}`);

  return (
    <View style={styles.header}>
      <View style={styles.iconSlot}>
        {icon ? (
          <Icon name={icon} size={ICON_SIZE} color={iconColor} />
        ) : (
          <ActivityIndicator aria-hidden color={palette.text} />
        )}
      </View>
      <View style={styles.textColumn}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  iconSlot: {
    width: ICON_SIZE,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textColumn: { flex: 1, gap: 2 },
});
