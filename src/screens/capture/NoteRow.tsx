import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/layout/ListRow';
import { Badge } from '../../components/status/Badge';
import { useAppSelector } from '../../hooks/useStore';
import {
  type NoteView,
  selectIsOnline,
  selectUploadProgress,
} from '../../store';
import { formatTimeSince } from '../../utils/dates';
import { NoteFailure } from './NoteFailure';
import {
  BADGES_BY_STATUS,
  describePendingNote,
  formatClientNames,
  getNoteTitle,
} from './notePresentation';

type Props = { note: NoteView; now: Date };

export const NoteRow = memo(function NoteRowContent({
  note,
  now,
}: Props): ReactElement {
  const navigation = useNavigation();
  const detail = useAppSelector(state =>
    note.status === 'pending'
      ? describePendingNote(
          selectIsOnline(state),
          selectUploadProgress(state, note.id),
        )
      : formatClientNames(note),
  );
  const age = formatTimeSince(note.capturedAt, now);

  function openNote(): void {
    const isClosed = note.status === 'filed' || note.status === 'discarded';
    navigation.navigate(isClosed ? 'Note' : 'FilingResult', {
      noteId: note.id,
    });
  }

  return (
    <View>
      <ListRow
        title={getNoteTitle(note)}
        subtitle={detail === null ? age : `${detail} · ${age}`}
        accessory={<Badge {...BADGES_BY_STATUS[note.status]} />}
        hasSeparator={note.failureMessage === null}
        onPress={openNote}
      />
      {note.failureMessage !== null && <NoteFailure note={note} />}
    </View>
  );
});
