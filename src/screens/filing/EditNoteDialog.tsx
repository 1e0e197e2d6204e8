import { createNoteBodySchema } from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { FormTextField } from '../../components/forms/FormTextField';
import { Dialog } from '../../components/overlays/Dialog';
import { useAppDispatch } from '../../hooks/useStore';
import { editNote, type NoteView } from '../../store';

const formSchema = createNoteBodySchema.pick({ text: true });

type Props = {
  note: NoteView;
  /** Receives the id of the note that replaces `note`. */
  onReplaced: (noteId: string) => void;
  onClose: () => void;
};

export function EditNoteDialog({
  note,
  onReplaced,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: note.text },
  });
  const { control, formState } = form;

  const submitText = createSubmitHandler(form, async ({ text }) => {
    onReplaced(await dispatch(editNote(note.id, text)));
  });

  return (
    <Dialog
      title="Edit note"
      message={
        note.status === 'proposed'
          ? 'The assistant reads it again, which replaces this result.'
          : undefined
      }
      confirmLabel="Send again"
      errorMessage={formState.errors.root?.message}
      isLoading={formState.isSubmitting}
      onConfirm={submitText}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="text"
        label="Your note"
        multiline
        autoFocus
        style={styles.input}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 120, maxHeight: 200 },
});
