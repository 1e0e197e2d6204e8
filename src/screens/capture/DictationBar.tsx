import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/primitives/AppText';
import { MicButton } from '../../components/voice/MicButton';
import { MicUnavailableNotice } from '../../components/voice/MicUnavailableNotice';
import { RecordingStatus } from '../../components/voice/RecordingStatus';
import {
  type RecordingHandlers,
  useVoiceRecorder,
} from '../../components/voice/useVoiceRecorder';
import {
  BAR_MAX_FONT_SCALE,
  CONTENT_COLUMN,
  createFloatingStyle,
  createThemedHook,
  GUTTER,
  RADIUS,
} from '../../theme';

type GestureHintProps = {
  gesture: string;
  result: string;
  textAlign: 'left' | 'right';
};

/** Hidden from screen readers, which activate the button in one way only. */
function GestureHint({
  gesture,
  result,
  textAlign,
}: GestureHintProps): ReactElement {
  const styles = useStyles();
  const textProps = {
    maxFontSizeMultiplier: BAR_MAX_FONT_SCALE,
    style: { textAlign },
  };
  return (
    <View aria-hidden style={styles.hint}>
      <AppText {...textProps} variant="section" color="textSecondary">
        {gesture}
      </AppText>
      <AppText {...textProps} variant="caption" color="textMuted">
        {result}
      </AppText>
    </View>
  );
}

/** The large MicButton. Its status is above it, where the thumb covers nothing. */
export function DictationBar(handlers: RecordingHandlers): ReactElement {
  const styles = useStyles();
  const voiceRecorder = useVoiceRecorder(handlers);
  const isRecording = voiceRecorder.mode !== null;
  // Back sends the recording, and its Filing Result then replaces the screen.
  usePreventRemove(isRecording, voiceRecorder.finishRecording);

  return (
    <View style={styles.bar}>
      <MicUnavailableNotice voiceRecorder={voiceRecorder} />
      {isRecording && (
        <View style={styles.statusCard}>
          <RecordingStatus voiceRecorder={voiceRecorder} />
        </View>
      )}
      {voiceRecorder.isAvailable && (
        <View style={styles.micRow}>
          {!isRecording && (
            <GestureHint
              gesture="Hold"
              result="while you talk"
              textAlign="right"
            />
          )}
          <MicButton voiceRecorder={voiceRecorder} size="large" />
          {!isRecording && (
            <GestureHint
              gesture="Tap"
              result="for hands-free"
              textAlign="left"
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    bar: {
      ...CONTENT_COLUMN,
      gap: 20,
      paddingHorizontal: GUTTER.screen,
      paddingBottom: 4,
    },
    statusCard: {
      ...createFloatingStyle(palette),
      flexDirection: 'row',
      padding: 4,
      borderRadius: RADIUS.composer,
    },
    micRow: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 14,
    },
    hint: { flex: 1 },
  }),
);
