import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePalette } from '../../theme';

type Props = { label: string };

export function ProgressLine({ label }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.line}>
      <ActivityIndicator aria-hidden color={palette.textMuted} />
      <AppText variant="callout" color="textMuted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 2 },
  label: { flexShrink: 1 },
});
