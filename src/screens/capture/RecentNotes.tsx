import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppSelector } from '../../hooks/useStore';
import { selectRecentNotes } from '../../store';
import { NoteRow } from './NoteRow';
import { NotesPlaceholder } from './NotesPlaceholder';

type Props = { now: Date };

export function RecentNotes({ now }: Props): ReactElement {
  const notes = useAppSelector(selectRecentNotes);
  if (notes.length === 0) {
    return (
      <NotesPlaceholder
        emptyState={
          <EmptyState
            icon="chatbox-ellipses-outline"
            title="Say it the way you’d say it"
            description="“Amy’s budget went up to 1.4 million, call her Friday at 10.”"
          />
        }
      />
    );
  }
  return (
    <View>
      <SectionHeader title="Recent notes" />
      {notes.map(note => (
        <NoteRow key={note.id} note={note} now={now} />
      ))}
    </View>
  );
}
