import type { Note } from '@curbnote/common';
import type { ReactElement } from 'react';
import { CircleButton } from '../../components/controls/CircleButton';
import { useNextNote } from './useNextNote';

/** Leaves `note` unconfirmed, and opens the next one that needs review. */
export function SkipButton({ note }: { note: Note }): ReactElement | null {
  const nextNote = useNextNote(note);
  return (
    nextNote && (
      <CircleButton
        icon="chevron-forward"
        accessibilityLabel="Skip to the next note"
        onPress={nextNote.openNote}
      />
    )
  );
}
