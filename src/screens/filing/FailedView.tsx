import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { showErrorToast } from '../../components/toast';
import { useAppDispatch } from '../../hooks/useStore';
import { retryNote } from '../../store';
import { FilingLayout } from './FilingLayout';
import { NoteActions, type UnconfirmedNoteProps } from './NoteActions';
import { NoteCard } from './NoteCard';
import { SkipButton } from './SkipButton';
import { StatusHeader } from './StatusHeader';

export function FailedView(props: UnconfirmedNoteProps): ReactElement {
  const { note } = props;
  const dispatch = useAppDispatch();
  return (
    <FilingLayout
      headerAction={<SkipButton note={note} />}
      footer={
        <Button
          label="Retry"
          icon="refresh"
          onPress={() => dispatch(retryNote(note.id)).catch(showErrorToast)}
        />
      }
    >
      <StatusHeader
        icon="alert-circle"
        iconColor="danger"
        title="Not filed yet"
        description={`${note.failureMessage} Your ${note.isAwaitingTranscript ? 'recording' : 'note'} is safe.`}
      />
      <NoteCard note={note} />
      <NoteActions {...props} />
    </FilingLayout>
  );
}
