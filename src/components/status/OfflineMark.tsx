import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store';
import { BAR_MAX_FONT_SCALE } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

export function OfflineMark(): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) {
    return null;
  }
  return (
    <View style={styles.mark}>
      <Icon name="cloud-offline-outline" size={12} color="textMuted" />
      <AppText
        variant="badge"
        color="textMuted"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        Offline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
