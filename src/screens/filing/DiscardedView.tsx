import type { ReactElement } from 'react';
import type { NoteView } from '../../store';
import { DoneFooter } from './DoneFooter';
import { FilingLayout } from './FilingLayout';
import { NoteCard } from './NoteCard';
import { StatusHeader } from './StatusHeader';

export function DiscardedView({ note }: { note: NoteView }): ReactElement {
  return (
    <FilingLayout footer={<DoneFooter note={note} />}>
      <StatusHeader
        icon="trash-outline"
        title="Note discarded"
        description="Nothing from it was filed."
      />
      {!note.isAwaitingTranscript && <NoteCard note={note} />}
    </FilingLayout>
  );
}
