import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  createFloatingStyle,
  createThemedHook,
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  TYPOGRAPHY,
  usePalette,
} from '../../theme';
import { AppText } from '../primitives/AppText';
import { MicButton } from '../voice/MicButton';
import { MicUnavailableNotice } from '../voice/MicUnavailableNotice';
import { RecordingStatus } from '../voice/RecordingStatus';
import type { VoiceRecorder } from '../voice/useVoiceRecorder';
import { SendButton } from './SendButton';
import { type ComposerTextOptions, useComposerText } from './useComposerText';

type Props = ComposerTextOptions & {
  /** In `tall` the return key adds a line, and in `compact` it sends. */
  size: 'tall' | 'compact';
  label: string;
  placeholder: string;
  sendLabel: string;
  isDisabled?: boolean;
  /** Adds a MicButton beside the send button of a `compact` composer. */
  voiceRecorder?: VoiceRecorder;
};

/** A text box with a durable draft. Typing re-renders this component alone. */
export function Composer({
  size,
  label,
  placeholder,
  sendLabel,
  isDisabled = false,
  voiceRecorder,
  ...textOptions
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const { text, isValid, errorMessage, changeText, sendText } =
    useComposerText(textOptions);
  const isTall = size === 'tall';
  const isRecording = Boolean(voiceRecorder?.mode);

  const textInput = (
    <TextInput
      aria-label={label}
      aria-hidden={isRecording}
      multiline
      editable={!isDisabled}
      placeholder={placeholder}
      placeholderTextColor={palette.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      returnKeyType={isTall ? 'default' : 'send'}
      submitBehavior={isTall ? 'newline' : 'submit'}
      value={text}
      onChangeText={changeText}
      onSubmitEditing={isTall ? undefined : sendText}
      style={[
        styles.input,
        isTall ? styles.tallInput : styles.compactInput,
        isRecording && styles.hiddenInput,
      ]}
    />
  );
  const sendButton = (
    <SendButton
      accessibilityLabel={sendLabel}
      isDisabled={isDisabled || isRecording || !isValid}
      onPress={sendText}
    />
  );
  const errorText = errorMessage !== null && (
    <AppText variant="caption" color="danger" style={styles.errorText}>
      {errorMessage}
    </AppText>
  );

  if (isTall) {
    return (
      <View style={[styles.card, styles.tallCard]}>
        {textInput}
        <View style={styles.row}>
          <View style={styles.errorSlot}>{errorText}</View>
          {sendButton}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.compactContainer}>
      {voiceRecorder && <MicUnavailableNotice voiceRecorder={voiceRecorder} />}
      <View style={[styles.card, styles.compactCard]}>
        {errorText}
        <View style={styles.row}>
          {voiceRecorder && <RecordingStatus voiceRecorder={voiceRecorder} />}
          {textInput}
          {voiceRecorder?.isAvailable && (
            <MicButton
              voiceRecorder={voiceRecorder}
              size="compact"
              isDisabled={isDisabled}
            />
          )}
          {sendButton}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    compactContainer: { gap: 8 },
    card: {
      ...createFloatingStyle(palette),
      borderRadius: RADIUS.composer,
    },
    tallCard: { padding: 6, paddingTop: 14 },
    compactCard: { padding: 4 },
    row: { flexDirection: 'row', alignItems: 'flex-end' },
    errorSlot: { flex: 1, alignSelf: 'center' },
    errorText: { paddingHorizontal: 12, paddingVertical: 4 },
    input: { ...TYPOGRAPHY.body, color: palette.text },
    tallInput: {
      alignSelf: 'stretch',
      minHeight: 90,
      maxHeight: 178,
      paddingHorizontal: 12,
      paddingTop: 2,
      paddingBottom: 0,
      textAlignVertical: 'top',
    },
    compactInput: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZE.touchTarget,
      maxHeight: 110,
      paddingLeft: 14,
      paddingRight: 4,
      paddingVertical: 11,
    },
    // Unmounting the input would close the keyboard and move the held MicButton.
    hiddenInput: { position: 'absolute', width: 1, opacity: 0 },
  }),
);
