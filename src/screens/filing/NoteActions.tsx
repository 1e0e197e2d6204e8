import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import type { NoteView } from '../../store';

export type UnconfirmedNoteProps = {
  note: NoteView;
  onEdit: () => void;
  onDiscard: () => void;
};

export function NoteActions({
  note,
  onEdit,
  onDiscard,
}: UnconfirmedNoteProps): ReactElement {
  return (
    <View style={styles.actions}>
      {!note.isAwaitingTranscript && (
        <Button
          label="Edit note"
          variant="text"
          shape="pill"
          onPress={onEdit}
        />
      )}
      <Button
        label="Discard note"
        variant="dangerText"
        shape="pill"
        onPress={onDiscard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
