import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { useAppSelector } from '../../hooks/useStore';
import {
  type NoteView,
  selectIsOnline,
  selectIsOutboxRetrying,
  selectUploadProgress,
} from '../../store';
import { createThemedHook, GUTTER, RADIUS } from '../../theme';
import { DoneFooter } from './DoneFooter';
import { FilingLayout } from './FilingLayout';
import { NoteActions, type UnconfirmedNoteProps } from './NoteActions';
import { NoteCard } from './NoteCard';
import { StatusHeader } from './StatusHeader';

const POLL_INTERVAL_MS = 3000;

type Props = UnconfirmedNoteProps & { onReload: () => void };

function getActivityTitle(note: NoteView, progress: number | null): string {
  if (!note.isAwaitingTranscript) {
    return 'Reading your note…';
  }
  return progress === 1 ? 'Transcribing…' : 'Uploading your recording…';
}

function UploadProgressBar({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Upload"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

export function PendingView({ onReload, ...noteProps }: Props): ReactElement {
  const { note } = noteProps;
  const isOnline = useAppSelector(selectIsOnline);
  const isRetrying = useAppSelector(selectIsOutboxRetrying);
  const progress = useAppSelector(state =>
    selectUploadProgress(state, note.id),
  );
  const isDelayed =
    note.isQueued && progress === null && (!isOnline || isRetrying);

  // The outbox polls its own notes, but not one that another phone sent.
  useEffect(() => {
    if (note.isQueued) {
      return;
    }
    const timer = setInterval(onReload, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [note.isQueued, onReload]);

  // Confirm is about to replace the footer, and would receive a tap meant for Done.
  const footer = isDelayed ? <DoneFooter note={note} /> : undefined;
  return (
    <FilingLayout footer={footer}>
      {isDelayed ? (
        <StatusHeader
          icon="cloud-offline-outline"
          title="Saved on this phone"
          description={
            isOnline
              ? 'Your note is safe. It couldn’t be sent yet, so Curbnote keeps trying.'
              : 'Your note is safe. It’s sent when you’re back online, and then waits for your review.'
          }
        />
      ) : (
        <StatusHeader
          title={getActivityTitle(note, progress)}
          description="It’s safe to leave. The result will wait for your review."
        />
      )}
      {progress !== null && <UploadProgressBar progress={progress} />}
      <NoteCard note={note} />
      {!isDelayed && <SkeletonRows rowCount={2} />}
      <NoteActions {...noteProps} />
    </FilingLayout>
  );
}

const useStyles = createThemedHook(palette =>
  StyleSheet.create({
    track: {
      marginHorizontal: GUTTER.row,
      borderRadius: RADIUS.capsule,
      overflow: 'hidden',
      backgroundColor: palette.selectedFill,
    },
    fill: { height: 6, backgroundColor: palette.primary },
  }),
);
