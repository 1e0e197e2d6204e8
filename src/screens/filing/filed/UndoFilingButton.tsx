import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useAppDispatch } from '../../../hooks/useStore';
import { revertNote } from '../../../store';

type Props = { noteId: string; onReverted?: () => void };

export function UndoFilingButton({ noteId, onReverted }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function undoFiling(): Promise<void> {
    await dispatch(revertNote(noteId));
    onReverted?.();
  }

  return (
    <>
      <Button
        label="Undo filing"
        icon="arrow-undo-outline"
        variant="text"
        shape="pill"
        onPress={() => setIsDialogVisible(true)}
        style={styles.button}
      />
      {isDialogVisible && (
        <ConfirmDialog
          title="Undo this filing?"
          message="The details, tasks and reminders from this note are removed, and tasks it changed are put back. Later edits to details stay. You can then file it again."
          confirmLabel="Undo"
          isDestructive
          onConfirm={undoFiling}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
