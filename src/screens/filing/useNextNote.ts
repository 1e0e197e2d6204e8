import type { Note } from '@curbnote/common';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useStore';
import { selectNotesNeedingReview } from '../../store';
import { findNextNote } from './findNextNote';

type NextNote = { remainingCount: number; openNote: () => void };

/** Returns null when no note other than `currentNote` needs review. */
export function useNextNote(currentNote: Note): NextNote | null {
  const navigation = useNavigation();
  const otherNotes = useAppSelector(selectNotesNeedingReview).filter(
    note => note.id !== currentNote.id,
  );
  const nextNote = findNextNote(otherNotes, currentNote);
  if (nextNote === undefined) {
    return null;
  }
  return {
    remainingCount: otherNotes.length,
    openNote: () =>
      navigation.dispatch(
        StackActions.replace('FilingResult', { noteId: nextNote.id }),
      ),
  };
}
