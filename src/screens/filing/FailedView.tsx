import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { showErrorToast } from '../../components/overlays/toast';
import { useAppDispatch } from '../../hooks/useStore';
import { type NoteView, retryNote } from '../../store';
import { FilingLayout } from './FilingLayout';
import { NoteActions, type UnconfirmedNoteProps } from './NoteActions';
import { NoteCard } from './NoteCard';
import { SkipButton } from './SkipButton';
import { StatusHeader } from './StatusHeader';

function describeFailure(note: NoteView): string {
  const message = note.failureMessage ?? '';
  const contentName = note.isAwaitingTranscript ? 'recording' : 'note';
  return note.isAudioUnreadable
    ? message
    : `${message} Your ${contentName} is safe.`;
}

export function FailedView(props: UnconfirmedNoteProps): ReactElement {
  const { note } = props;
  const dispatch = useAppDispatch();
  return (
    <FilingLayout
      headerAction={<SkipButton note={note} />}
      footer={
        !note.isAudioUnreadable && (
          <Button
            label="Retry"
            icon="refresh"
            onPress={() => dispatch(retryNote(note.id)).catch(showErrorToast)}
          />
        )
      }
    >
      <StatusHeader
        icon="alert-circle"
        iconColor="danger"
        title="Not filed yet"
        description={describeFailure(note)}
      />
      <NoteCard note={note} />
      <NoteActions {...props} />
    </FilingLayout>
  );
}
