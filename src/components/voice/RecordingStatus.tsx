import { RECORDING_MAX_DURATION_SEC } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, SIZE } from '../../theme';
import { formatDuration } from '../../utils/formatDuration';
import { Button } from '../controls/Button';
import { AppText } from '../primitives/AppText';
import type { RecordingMode, VoiceRecorder } from './useVoiceRecorder';

const COUNTDOWN_DURATION_SEC = 30;

const HINTS_BY_MODE: Record<RecordingMode, string> = {
  holding: 'Release to send, slide away to cancel',
  cancelling: 'Release to cancel',
  hands_free: 'Tap stop to send',
};

type Props = { voiceRecorder: VoiceRecorder };

function formatTimer(elapsedSec: number): string {
  const remainingSec = RECORDING_MAX_DURATION_SEC - elapsedSec;
  return remainingSec > COUNTDOWN_DURATION_SEC
    ? formatDuration(elapsedSec * 1000)
    : `${formatDuration(remainingSec * 1000)} left`;
}

/** The timer of the active recording, and how to end it. */
export function RecordingStatus({ voiceRecorder }: Props): ReactElement | null {
  const { mode, elapsedSec, cancelRecording } = voiceRecorder;
  if (mode === null) {
    return null;
  }
  return (
    <View style={styles.row}>
      <AppText
        role="timer"
        variant="bodyStrong"
        color="danger"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.timer}
      >
        {formatTimer(elapsedSec)}
      </AppText>
      <AppText
        variant="caption"
        color={mode === 'cancelling' ? 'danger' : 'textSecondary'}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.hint}
      >
        {HINTS_BY_MODE[mode]}
      </AppText>
      {mode === 'hands_free' && (
        <Button
          label="Cancel"
          accessibilityLabel="Cancel recording"
          variant="text"
          shape="pill"
          onPress={cancelRecording}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  timer: { paddingLeft: 14, paddingRight: 10, fontVariant: ['tabular-nums'] },
  hint: { flex: 1, minWidth: 48, paddingRight: 4 },
});
