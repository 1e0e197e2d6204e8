import type { ReactElement } from 'react';
import { ListPlaceholder } from '../../components/status/ListPlaceholder';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refreshNotes, selectNotesLoadState } from '../../store';

type Props = { emptyState: ReactElement };

/** What a list of notes shows while it has no rows. */
export function NotesPlaceholder({ emptyState }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const loadState = useAppSelector(selectNotesLoadState);

  return (
    <ListPlaceholder
      loadState={loadState}
      listName="notes"
      skeleton={<SkeletonRows rowCount={3} />}
      emptyState={emptyState}
      onRetry={() => dispatch(refreshNotes())}
    />
  );
}
