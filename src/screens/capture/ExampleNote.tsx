import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { GUTTER } from '../../theme';

/** Shorter than an EmptyState, to fit above the mic on a small phone. */
export function ExampleNote(): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="caption" color="textMuted" style={styles.text}>
        No notes yet. Try one like this:
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        “Amy’s budget went up to 1.4 million, call her Friday at 10.”
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: GUTTER.screen,
  },
  text: { maxWidth: 280, textAlign: 'center' },
});
