import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logo from '../../assets/logo.png';
import { CircleButton } from '../../components/controls/CircleButton';
import { AppText } from '../../components/primitives/AppText';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createThemedHook, GUTTER } from '../../theme';

const LOGO_SIZE = 56;
/** Keeps the button under the focused field above the keyboard. */
const KEYBOARD_OFFSET = 140;

type Props = {
  title: string;
  description?: string;
  /** Shows a back button, and handles Android's. */
  onBack?: () => void;
  children: ReactNode;
};

/** The centred column of the screens before the tabs. It needs no store. */
export function SignInLayout({
  title,
  description,
  onBack,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useHardwareBack(onBack);
  return (
    <View style={[styles.screen, { marginTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: insets.bottom },
        ]}
      >
        {onBack && (
          <CircleButton
            icon="chevron-back"
            accessibilityLabel="Back"
            onPress={onBack}
            style={styles.backButton}
          />
        )}
        <View style={styles.column}>
          <View style={styles.heading}>
            <Image aria-hidden source={logo} style={styles.logo} />
            <AppText role="heading" variant="greeting" style={styles.text}>
              {title}
            </AppText>
            {description ? (
              <AppText variant="callout" color="textMuted" style={styles.text}>
                {description}
              </AppText>
            ) : null}
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    screen: { flex: 1 },
    scrollContent: { flexGrow: 1, justifyContent: 'center' },
    backButton: {
      position: 'absolute',
      top: 8,
      left: GUTTER.screen,
      zIndex: 1,
    },
    column: {
      width: '100%',
      maxWidth: 440,
      alignSelf: 'center',
      gap: 16,
      paddingHorizontal: GUTTER.signIn,
      paddingVertical: 12,
    },
    heading: { alignItems: 'center', gap: 6 },
    logo: {
      width: LOGO_SIZE,
      height: LOGO_SIZE,
      marginBottom: 6,
      // Outlines the dark logo on the dark canvas.
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.border,
      borderRadius: 13,
    },
    text: { textAlign: 'center' },
  }),
);
