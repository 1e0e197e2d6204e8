import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { usePalette } from '../../theme';

const LABEL = 'Checking your notes…';

export function PendingReply(): ReactElement {
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={LABEL} style={styles.line}>
      <ActivityIndicator aria-hidden color={palette.textMuted} />
      <AppText variant="callout" color="textMuted" style={styles.label}>
        {LABEL}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 2 },
  label: { flexShrink: 1 },
});
