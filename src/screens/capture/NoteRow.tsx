import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { InlineBanner } from '../../components/InlineBanner';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  type NoteView,
  retryNote,
  selectIsOnline,
  selectUploadProgress,
} from '../../store';
import { GUTTER } from '../../theme';
import { formatTimeSince } from '../../utils/dates';
import {
  BADGES_BY_STATUS,
  describePendingNote,
  formatClientNames,
  getNoteTitle,
} from './notePresentation';

type Props = { note: NoteView; now: Date };

function NoteRowContent({ note, now }: Props): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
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
        onPress={openNote}
      />
      {note.failureMessage !== null && (
        <InlineBanner
          tone="danger"
          message={note.failureMessage}
          action={{
            label: 'Retry',
            onPress: () => dispatch(retryNote(note.id)).catch(showErrorToast),
          }}
          style={styles.failure}
        />
      )}
    </View>
  );
}

export const NoteRow = memo(NoteRowContent);

const styles = StyleSheet.create({
  failure: { marginHorizontal: GUTTER.screen, marginBottom: 6 },
});
