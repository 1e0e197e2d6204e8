import type { TextSpan } from '@curbnote/common';
import { type ReactElement, useState } from 'react';
import { DetailCard } from '../../components/DetailCard';
import { DetailRow } from '../../components/DetailRow';
import { HighlightedText } from '../../components/HighlightedText';
import { Icon } from '../../components/Icon';
import { RecordingPlayer } from '../../components/RecordingPlayer';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import type { NoteView } from '../../store';
import { formatDayAndTime } from '../../utils/dates';

const COLLAPSIBLE_MIN_LENGTH = 300;
const COLLAPSED_LENGTH = 140;

type Props = {
  note: NoteView;
  spans?: TextSpan[];
  /** By default a long note is collapsed, so that the content below it stays near. */
  isAlwaysExpanded?: boolean;
};

function collapseText(text: string): string {
  return `${text.slice(0, COLLAPSED_LENGTH).replace(/\s+\S*$/, '')}…`;
}

/** A note's date, its text with `spans` highlighted, and its recording. */
export function NoteCard({
  note,
  spans = [],
  isAlwaysExpanded = false,
}: Props): ReactElement {
  const now = useMinuteClock();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    !isAlwaysExpanded && note.text.length >= COLLAPSIBLE_MIN_LENGTH;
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
            text={
              isCollapsible && !isExpanded ? collapseText(note.text) : note.text
            }
            spans={spans}
          />
        </DetailRow>
      )}
      {isCollapsible && (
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
