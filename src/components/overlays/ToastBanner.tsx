import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BorderlessButton } from 'react-native-gesture-handler';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BAR_MAX_FONT_SCALE,
  CONTENT_COLUMN,
  RADIUS,
  SIZE,
  usePalette,
} from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

export type ToastAction = { label: string; onPress: () => void };

type Props = { title?: string; isError: boolean; action?: ToastAction };

export function ToastBanner({ title, isError, action }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top }]}>
      <View
        style={[
          styles.banner,
          { backgroundColor: isError ? palette.danger : palette.primary },
        ]}
      >
        <Icon
          name={isError ? 'alert-circle-outline' : 'checkmark-circle-outline'}
          color="onPrimary"
        />
        <AppText
          variant="callout"
          color="onPrimary"
          numberOfLines={3}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.message}
        >
          {title}
        </AppText>
        {action && (
          // The notifier wraps this view in a gesture-handler button, which
          // yields touches only to another gesture-handler button.
          <BorderlessButton
            accessible
            accessibilityRole="button"
            onPress={() => {
              Notifier.hideNotification();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText
              variant="calloutStrong"
              color="onPrimary"
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {action.label}
            </AppText>
          </BorderlessButton>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, paddingHorizontal: 12 },
  banner: {
    minHeight: 52,
    marginTop: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADIUS.composer,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
