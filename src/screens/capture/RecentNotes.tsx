import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useAppSelector } from '../../hooks/useStore';
import { selectRecentNotes } from '../../store';
import { ExampleNote } from './ExampleNote';
import { NoteRow } from './NoteRow';
import { NotesPlaceholder } from './NotesPlaceholder';

type Props = { now: Date };

export function RecentNotes({ now }: Props): ReactElement {
  const notes = useAppSelector(selectRecentNotes);
  if (notes.length === 0) {
    return <NotesPlaceholder emptyState={<ExampleNote />} />;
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
