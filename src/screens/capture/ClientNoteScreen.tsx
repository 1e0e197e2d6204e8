import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/primitives/AppText';
import { useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { selectClient } from '../../store';
import { GUTTER } from '../../theme';
import { NoteEntry } from './NoteEntry';

export function ClientNoteScreen({
  navigation,
  route,
}: RootScreenProps<'ClientNote'>): ReactElement {
  const { clientId } = route.params;
  const client = useAppSelector(state => selectClient(state, clientId));
  const [noteId, setNoteId] = useState<string | null>(null);

  // On iOS 26, sliding away from the mic would otherwise start the back swipe.
  useEffect(() => {
    navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);

  // An effect runs after DictationBar has stopped preventing the removal.
  useEffect(() => {
    if (noteId !== null) {
      navigation.replace('FilingResult', { noteId });
    }
  }, [navigation, noteId]);

  return (
    <Screen title="New note" onBack={navigation.goBack}>
      <NoteEntry
        heading={client?.name ?? 'Client not found'}
        placeholder="What came up?"
        draftKey={`clientNote:${clientId}`}
        clientId={client?.id}
        onCaptured={setNoteId}
      >
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {client
            ? 'No need to say the name. You’ll check the details before anything is filed.'
            : 'This client was deleted or merged. Name a client in your note, or choose one after sending.'}
        </AppText>
      </NoteEntry>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: GUTTER.screen + GUTTER.row, paddingTop: 10 },
});
