import { useCallback } from 'react';
import { fetchNote, selectNote, type NoteView } from '../store';
import { getNoteView } from '../store/notes/noteView';
import { useApi, type RequestState } from './useApi';
import { useAppDispatch, useAppSelector } from './useStore';

/** Follows a note from the outbox to the server, where it is fetched like `useApi` data. */
export function useNote(
  noteId: string,
): RequestState & { note: NoteView | undefined } {
  const dispatch = useAppDispatch();
  const storedNote = useAppSelector(state => selectNote(state, noteId));
  const fetchData = useCallback(
    () => dispatch(fetchNote(noteId)),
    [dispatch, noteId],
  );
  const request = useApi(storedNote?.isQueued ? null : fetchData);
  // A refresh drops a note from the store when another phone has filed it.
  return {
    ...request,
    note: storedNote ?? getNoteView(request.data, undefined),
  };
}
