import type { ReactElement } from 'react';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { InlineBanner } from '../../components/status/InlineBanner';
import { useNote } from '../../hooks/useNote';
import type { RootScreenProps } from '../../navigation/routes';
import type { NoteView } from '../../store';
import { listFiledSpans } from './filed/filedItems';
import { FilingCards } from './filed/FilingCards';
import { UndoFilingButton } from './filed/UndoFilingButton';
import { NoteCard } from './NoteCard';
import { NotePlaceholder } from './NotePlaceholder';

type OutcomeProps = { note: NoteView; onReview: () => void };

function NoteOutcome({ note, onReview }: OutcomeProps): ReactElement {
  switch (note.status) {
    case 'filed':
      return (
        <>
          <FilingCards filings={note.filings} />
          <UndoFilingButton noteId={note.id} onReverted={onReview} />
        </>
      );
    case 'discarded':
      return (
        <InlineBanner
          tone="neutral"
          message="This note was discarded, so nothing from it is filed."
        />
      );
    default:
      return (
        <InlineBanner
          tone="warning"
          message="This note isn’t filed yet."
          action={{ label: 'Review', onPress: onReview }}
        />
      );
  }
}

export function NoteScreen({
  route,
  navigation,
}: RootScreenProps<'Note'>): ReactElement {
  const { noteId, sourceSpan } = route.params;
  const { note, ...request } = useNote(noteId);
  return (
    <ScrollScreen
      title="Note"
      onBack={navigation.goBack}
      onRefresh={request.reloadData}
    >
      {note ? (
        <>
          <NoteCard
            note={note}
            spans={sourceSpan ? [sourceSpan] : listFiledSpans(note.filings)}
            focusSpan={sourceSpan ?? null}
          />
          <NoteOutcome
            note={note}
            onReview={() => navigation.replace('FilingResult', { noteId })}
          />
        </>
      ) : (
        <NotePlaceholder request={request} />
      )}
    </ScrollScreen>
  );
}
