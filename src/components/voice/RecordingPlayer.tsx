import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../store';
import {
  createThemedHook,
  DISABLED_OPACITY,
  RADIUS,
  SIZE,
  usePalette,
} from '../../theme';
import { formatDuration } from '../../utils/formatDuration';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { usePlayback } from './usePlayback';

const FAILURE_MESSAGE = 'Couldn’t play it. Tap to try again.';

type Props = { recordingId: string };
type ProgressProps = { positionMs: number; durationMs: number };

function PlaybackProgress({
  positionMs,
  durationMs,
}: ProgressProps): ReactElement {
  const styles = useStyles();
  const hasDuration = durationMs > 0;
  const playedPercent = hasDuration ? (100 * positionMs) / durationMs : 0;
  return (
    <>
      <View style={styles.track}>
        <View style={[styles.playedTrack, { width: `${playedPercent}%` }]} />
      </View>
      <AppText variant="caption" color="textMuted" style={styles.time}>
        {formatDuration(positionMs)}
        {hasDuration && ` / ${formatDuration(durationMs)}`}
      </AppText>
    </>
  );
}

/** A row of a DetailCard that plays a stored recording. */
export function RecordingPlayer({ recordingId }: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const { status, positionMs, durationMs, startPlayback, stopPlayback } =
    usePlayback(recordingId);
  const isActive = status === 'loading' || status === 'playing';
  const needsConnection = !isOnline && !isActive;

  useAnnouncement(status === 'failed' ? FAILURE_MESSAGE : null);

  return (
    <Touchable
      aria-label={isActive ? 'Stop playback' : undefined}
      aria-busy={status === 'loading'}
      disabled={needsConnection}
      onPress={isActive ? stopPlayback : startPlayback}
      style={styles.row}
    >
      <View style={[styles.circle, needsConnection && styles.disabledCircle]}>
        {status === 'loading' ? (
          <ActivityIndicator color={palette.onPrimary} />
        ) : (
          <Icon name={isActive ? 'stop' : 'play'} size={16} color="onPrimary" />
        )}
      </View>
      {status === 'playing' ? (
        <PlaybackProgress positionMs={positionMs} durationMs={durationMs} />
      ) : (
        <View style={styles.textColumn}>
          <AppText color={needsConnection ? 'textMuted' : 'text'}>
            {status === 'loading' ? 'Loading recording…' : 'Play recording'}
          </AppText>
          {needsConnection && (
            <AppText variant="caption" color="textMuted">
              Needs connection
            </AppText>
          )}
          {isOnline && status === 'failed' && (
            <AppText variant="caption" color="danger">
              {FAILURE_MESSAGE}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    row: {
      minHeight: SIZE.row,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
    },
    circle: {
      width: SIZE.inlineButton,
      height: SIZE.inlineButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.capsule,
      backgroundColor: palette.primary,
    },
    disabledCircle: { opacity: DISABLED_OPACITY },
    textColumn: { flex: 1, paddingVertical: 10 },
    track: {
      flex: 1,
      height: 4,
      overflow: 'hidden',
      borderRadius: RADIUS.capsule,
      backgroundColor: palette.border,
    },
    playedTrack: { height: '100%', backgroundColor: palette.primary },
    time: { fontVariant: ['tabular-nums'] },
  }),
);
