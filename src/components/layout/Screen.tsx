import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BAR_MAX_FONT_SCALE,
  CONTENT_COLUMN,
  createThemedHook,
  GUTTER,
  SIZE,
} from '../../theme';
import { CircleButton } from '../controls/CircleButton';
import { AppText } from '../primitives/AppText';
import { OfflineMark } from '../status/OfflineMark';
import { CanvasGradient } from './CanvasGradient';

export type ScreenProps = {
  title: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** A CircleButton at the right of the header. */
  headerAction?: ReactNode;
  children: ReactNode;
};

/**
 * The canvas and its floating header. `children` lie under the header, and pad
 * themselves with `useContentInsets`.
 */
export function Screen({
  title,
  onBack,
  headerAction,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <CanvasGradient opaqueEdge="top" />
        <View style={styles.headerRow}>
          <View style={styles.buttonSlot}>
            {onBack && (
              <CircleButton
                icon="chevron-back"
                accessibilityLabel="Back"
                onPress={onBack}
              />
            )}
          </View>
          <View style={styles.titleSlot}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <OfflineMark />
          </View>
          <View style={styles.buttonSlot}>{headerAction}</View>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.canvas },
    header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
    headerRow: {
      ...CONTENT_COLUMN,
      height: SIZE.header,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: GUTTER.screen,
    },
    buttonSlot: { width: SIZE.circleButton },
    titleSlot: { flex: 1 },
    title: { textAlign: 'center' },
  }),
);
