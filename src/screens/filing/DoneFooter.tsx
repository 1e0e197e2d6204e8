import type { Note } from '@curbnote/common';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { useNextNote } from './useNextNote';

/** Done, and the next note to review when one is waiting. */
export function DoneFooter({ note }: { note: Note }): ReactElement {
  const navigation = useNavigation();
  const nextNote = useNextNote(note);
  if (nextNote === null) {
    return <Button label="Done" onPress={navigation.goBack} />;
  }
  return (
    <View style={styles.buttons}>
      <Button label="Done" variant="secondary" onPress={navigation.goBack} />
      <Button
        label={`Next note · ${nextNote.remainingCount} left`}
        onPress={nextNote.openNote}
        style={styles.nextButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  nextButton: { flex: 1 },
});
