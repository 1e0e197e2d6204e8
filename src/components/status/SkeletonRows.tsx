import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedHook, GUTTER, RADIUS, SIZE } from '../../theme';

type Props = { rowCount?: number; rowHeight?: number };

export function SkeletonRows({
  rowCount = 6,
  rowHeight = SIZE.row,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]}>
          <View style={[styles.bar, styles.titleBar]} />
          <View style={[styles.bar, styles.subtitleBar]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    row: { justifyContent: 'center', gap: 10, paddingHorizontal: GUTTER.row },
    bar: {
      borderRadius: RADIUS.capsule,
      backgroundColor: palette.selectedFill,
    },
    titleBar: { width: '62%', height: 13 },
    subtitleBar: { width: '38%', height: 10 },
  }),
);
