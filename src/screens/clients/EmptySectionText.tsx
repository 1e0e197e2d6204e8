import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { GUTTER } from '../../theme';

type Props = { text: string };

export function EmptySectionText({ text }: Props): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: GUTTER.row, paddingBottom: 2 },
});
