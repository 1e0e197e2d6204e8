import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createFloatingStyle,
  createThemedHook,
  GUTTER,
  RADIUS,
} from '../../theme';
import { AppText } from '../primitives/AppText';

type Props = {
  caption?: string;
  /** `settings` has the smaller corner radius of the Me tab. */
  shape?: 'detail' | 'settings';
  /** Each child is one row, with a separator above all but the first. */
  children: ReactNode;
};

export function DetailCard({
  caption,
  shape = 'detail',
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {caption ? (
        <AppText
          role="heading"
          variant="caption"
          color="textMuted"
          style={styles.caption}
        >
          {caption}
        </AppText>
      ) : null}
      <View style={[styles.card, styles[shape]]}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separatedRow}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    caption: { paddingHorizontal: GUTTER.row, paddingBottom: 6 },
    card: { ...createFloatingStyle(palette), paddingHorizontal: GUTTER.row },
    detail: { borderRadius: RADIUS.detailCard, paddingVertical: 4 },
    settings: { borderRadius: RADIUS.tile },
    separatedRow: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: palette.border,
    },
  }),
);
