import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useContentInsets } from '../../hooks/useContentInsets';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { CONTENT_COLUMN, createThemedHook, GUTTER } from '../../theme';
import { Screen, type ScreenProps } from './Screen';

const FOOTER_PADDING = 12;

type Props = ScreenProps & {
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
};

/** A screen of cards or fields that keeps the focused field visible. */
export function ScrollScreen({
  footer,
  onRefresh,
  children,
  ...screenProps
}: Props): ReactElement {
  const styles = useStyles();
  const { paddingTop, paddingBottom } = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 4 * FOOTER_PADDING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingTop },
          !footer && { paddingBottom },
        ]}
      >
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: paddingBottom - FOOTER_PADDING }}
          style={[styles.footer, { paddingBottom }]}
        >
          <View
            style={styles.footerContent}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    scrollContent: { flexGrow: 1 },
    content: {
      ...CONTENT_COLUMN,
      flexGrow: 1,
      gap: 16,
      paddingHorizontal: GUTTER.screen,
      paddingVertical: 8,
    },
    footer: { paddingTop: FOOTER_PADDING, backgroundColor: palette.canvas },
    footerContent: {
      ...CONTENT_COLUMN,
      gap: 8,
      paddingHorizontal: GUTTER.screen,
    },
  }),
);
