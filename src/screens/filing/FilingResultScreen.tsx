import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useNote } from '../../hooks/useNote';
import { useAppDispatch } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { discardNote, type NoteView } from '../../store';
import { DiscardedView } from './DiscardedView';
import { EditNoteDialog } from './EditNoteDialog';
import { FailedView } from './FailedView';
import { FiledView } from './filed/FiledView';
import { FilingLayout } from './FilingLayout';
import { NotePlaceholder } from './NotePlaceholder';
import { PendingView } from './PendingView';
import { ReviewView } from './review/ReviewView';

type Props = { noteId: string; onReplaced: (noteId: string) => void };

type NoteDialog = { kind: 'edit' | 'discard'; note: NoteView };

/** Holds the dialogs, so that they stay open when the note's status changes. */
function FilingResult({ noteId, onReplaced }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { note, ...request } = useNote(noteId);
  const [dialog, setDialog] = useState<NoteDialog | null>(null);
  // The store drops a discarded note that never reached the server.
  const [discardedNote, setDiscardedNote] = useState<NoteView | null>(null);

  async function confirmDiscard(targetNote: NoteView): Promise<void> {
    await dispatch(discardNote(targetNote.id));
    setDiscardedNote(targetNote);
  }

  function renderView(): ReactElement {
    if (note === undefined) {
      return discardedNote ? (
        <DiscardedView note={discardedNote} />
      ) : (
        <FilingLayout>
          <NotePlaceholder request={request} />
        </FilingLayout>
      );
    }
    const noteProps = {
      note,
      onEdit: () => setDialog({ kind: 'edit', note }),
      onDiscard: () => setDialog({ kind: 'discard', note }),
    };
    switch (note.status) {
      case 'pending':
        return <PendingView {...noteProps} onReload={request.reloadData} />;
      case 'failed':
        return <FailedView {...noteProps} />;
      case 'proposed':
        return <ReviewView {...noteProps} request={request} />;
      case 'filed':
        return <FiledView note={note} />;
      case 'discarded':
        return <DiscardedView note={note} />;
    }
  }

  return (
    <>
      {renderView()}
      {dialog?.kind === 'edit' && (
        <EditNoteDialog
          note={dialog.note}
          onReplaced={onReplaced}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog?.kind === 'discard' && (
        <ConfirmDialog
          title="Discard this note?"
          message="Nothing from it will be filed. This can’t be undone."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => confirmDiscard(dialog.note)}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}

export function FilingResultScreen({
  route,
  navigation,
}: RootScreenProps<'FilingResult'>): ReactElement {
  const { noteId } = route.params;
  return (
    <FilingResult
      key={noteId}
      noteId={noteId}
      onReplaced={newId => navigation.setParams({ noteId: newId })}
    />
  );
}
