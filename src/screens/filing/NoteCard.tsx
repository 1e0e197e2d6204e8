import type { TextSpan } from '@curbnote/common';
import { type ReactElement, useState } from 'react';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { Icon } from '../../components/primitives/Icon';
import { RecordingPlayer } from '../../components/voice/RecordingPlayer';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import type { NoteView } from '../../store';
import { formatDayAndTime } from '../../utils/dates';
import { collapseNote } from './collapseNote';
import { HighlightedText } from './HighlightedText';

type Props = {
  note: NoteView;
  spans?: TextSpan[];
  /** A long note collapses to the text around this span. With null it stays whole. */
  focusSpan?: TextSpan | null;
};

const NOTE_START: TextSpan = { start: 0, end: 0 };

/** A note's date, its text with `spans` highlighted, and its recording. */
export function NoteCard({
  note,
  spans = [],
  focusSpan = NOTE_START,
}: Props): ReactElement {
  const now = useMinuteClock();
  const [isExpanded, setIsExpanded] = useState(false);
  const wholeNote = { text: note.text, spans };
  const excerpt = focusSpan && collapseNote(wholeNote, focusSpan);
  const kindName = note.inputMode === 'voice' ? 'Voice note' : 'Your note';
  return (
    <DetailCard
      caption={`${kindName} · ${formatDayAndTime(note.capturedAt, now)}`}
    >
      {note.isAwaitingTranscript ? (
        <DetailRow
          icon="mic-outline"
          label="Not transcribed yet"
          color="textMuted"
        />
      ) : (
        <DetailRow>
          <HighlightedText
            {...(excerpt && !isExpanded ? excerpt : wholeNote)}
          />
        </DetailRow>
      )}
      {excerpt && (
        <DetailRow
          label={isExpanded ? 'Show less' : 'Show the whole note'}
          color="textSecondary"
          accessory={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textMuted"
            />
          }
          hasChevron={false}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {/* The card remounts when the proposal arrives, which would stop the playback. */}
      {note.recordingId !== null && note.status !== 'pending' && (
        <RecordingPlayer recordingId={note.recordingId} />
      )}
    </DetailCard>
  );
}
