import type { ReactElement } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refreshNotes, selectNotesLoadState } from '../../store';

type Props = { emptyState: ReactElement };

/** What a list of notes shows while it has no rows. */
export function NotesPlaceholder({ emptyState }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { isComplete, errorMessage } = useAppSelector(selectNotesLoadState);
  if (isComplete) {
    return emptyState;
  }
  if (errorMessage === null) {
    return <SkeletonRows rowCount={3} />;
  }
  return (
    <ErrorState
      title="Couldn’t load your notes"
      message={errorMessage}
      onRetry={() => dispatch(refreshNotes())}
    />
  );
}
