import type { ReactElement } from 'react';
import type { NoteView } from '../../../store';
import { DoneFooter } from '../DoneFooter';
import { FilingLayout } from '../FilingLayout';
import { NoteCard } from '../NoteCard';
import { StatusHeader } from '../StatusHeader';
import { FilingCards } from './FilingCards';
import { listFiledItems, listFiledSpans } from './filedItems';
import { UndoFilingButton } from './UndoFilingButton';

export function FiledView({ note }: { note: NoteView }): ReactElement {
  const hasItems = note.filings.flatMap(listFiledItems).length > 0;
  return (
    <FilingLayout footer={<DoneFooter note={note} />}>
      <StatusHeader
        icon="checkmark-circle"
        iconColor="success"
        title="Saved"
        description={
          hasItems
            ? 'Tap anything to correct it.'
            : 'You can ask about this note any time.'
        }
      />
      <FilingCards filings={note.filings} />
      <NoteCard note={note} spans={listFiledSpans(note.filings)} />
      <UndoFilingButton noteId={note.id} />
    </FilingLayout>
  );
}
