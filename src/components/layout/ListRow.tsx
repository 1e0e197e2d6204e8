import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedHook, GUTTER, SIZE } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

/** From this font scale, one line would cut off most names. */
const TWO_LINE_FONT_SCALE = 1.25;

type Props = {
  title: string;
  subtitle?: string;
  /** One status mark, before the chevron. */
  accessory?: ReactNode;
  /** False for a row that more content continues. */
  hasSeparator?: boolean;
  onPress: () => void;
};

/** A row of a list that lies flat on the canvas or on a sheet. */
export function ListRow({
  title,
  subtitle,
  accessory,
  hasSeparator = true,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const titleLineCount = fontScale < TWO_LINE_FONT_SCALE ? 1 : 2;
  return (
    <Touchable
      onPress={() => onPress()}
      style={[styles.row, hasSeparator && styles.separator]}
    >
      <View style={styles.textColumn}>
        <AppText numberOfLines={titleLineCount}>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    row: {
      minHeight: SIZE.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: GUTTER.row,
      paddingVertical: 10,
    },
    separator: {
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.separator,
    },
    textColumn: { flex: 1, gap: 2 },
  }),
);
