import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedHook, GUTTER, RADIUS } from '../../theme';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import { InlineBanner } from '../status/InlineBanner';

type Props = {
  title: string;
  message?: string;
  /** Fields under `message`. */
  children?: ReactNode;
  errorMessage?: string | null;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Visible while mounted. A tap outside does not close it, so input is kept. */
export function Dialog({
  title,
  message,
  children,
  errorMessage,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isConfirmDisabled,
  isLoading,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + GUTTER.screen,
    marginBottom: insets.bottom + GUTTER.screen,
  };

  /** Android's back button, which is disabled whenever Cancel is. */
  function handleRequestClose(): void {
    if (!isLoading) {
      onCancel();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={handleRequestClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.dialog, margins]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? (
              <AppText variant="callout" color="textSecondary">
                {message}
              </AppText>
            ) : null}
            {children}
            {errorMessage ? (
              <InlineBanner tone="danger" message={errorMessage} />
            ) : null}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              label={cancelLabel}
              variant="secondary"
              isDisabled={isLoading}
              onPress={onCancel}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isDisabled={isConfirmDisabled}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: GUTTER.screen,
      backgroundColor: palette.scrim,
    },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 340,
      borderRadius: RADIUS.dialog,
      backgroundColor: palette.card,
    },
    scrollView: { flexGrow: 0 },
    content: { gap: 12, padding: 20, paddingBottom: 8 },
    buttons: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: 10,
      padding: 20,
      paddingTop: 12,
    },
  }),
);
