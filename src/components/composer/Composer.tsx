import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  createFloatingStyle,
  type Palette,
  RADIUS,
  SIZE,
  TYPOGRAPHY,
  usePalette,
  useStyles,
} from '../../theme';
import { InlineBanner } from '../InlineBanner';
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
  const styles = useStyles(createStyles);
  const { text, isValid, errorMessage, changeText, sendText } =
    useComposerText(textOptions);
  const isTall = size === 'tall';
  const isRecording = Boolean(voiceRecorder?.mode);
  return (
    <View style={styles.container}>
      {voiceRecorder && <MicUnavailableNotice voiceRecorder={voiceRecorder} />}
      {errorMessage !== null && (
        <InlineBanner tone="danger" message={errorMessage} />
      )}
      <View
        style={[styles.card, isTall ? styles.tallCard : styles.compactCard]}
      >
        {voiceRecorder && <RecordingStatus voiceRecorder={voiceRecorder} />}
        {/* Mounted while recording: a closing keyboard would move the held button. */}
        <TextInput
          aria-label={label}
          aria-hidden={isRecording}
          multiline
          editable={!isDisabled}
          placeholder={placeholder}
          placeholderTextColor={palette.textMuted}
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
        {voiceRecorder?.isAvailable && (
          <MicButton
            voiceRecorder={voiceRecorder}
            size="compact"
            isDisabled={isDisabled}
          />
        )}
        <SendButton
          accessibilityLabel={sendLabel}
          isDisabled={isDisabled || isRecording || !isValid}
          onPress={sendText}
        />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { gap: 8 },
    card: {
      ...createFloatingStyle(palette),
      alignItems: 'flex-end',
      borderRadius: RADIUS.composer,
    },
    tallCard: { padding: 6 },
    compactCard: { flexDirection: 'row', padding: 4 },
    input: { ...TYPOGRAPHY.body, color: palette.text },
    tallInput: {
      alignSelf: 'stretch',
      minHeight: 100,
      maxHeight: 188,
      paddingHorizontal: 12,
      paddingTop: 12,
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
    hiddenInput: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  });
