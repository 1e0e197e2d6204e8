import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function ChipRow({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
