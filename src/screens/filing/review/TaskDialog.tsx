import { createTaskBodySchema } from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Dialog } from '../../../components/overlays/Dialog';
import { applyTaskInput } from '../draft/itemEdits';
import type { TaskItem } from '../draft/reviewItem';
import { DueTimeField } from './DueTimeField';

type Props = {
  /** Without one, the dialog adds a task. */
  item?: TaskItem;
  onSave: (item: TaskItem) => void;
  onCancel: () => void;
};

export function TaskDialog({ item, onSave, onCancel }: Props): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createTaskBodySchema),
    defaultValues: {
      title: item?.change.title ?? '',
      dueAt: item?.change.dueAt ?? null,
    },
  });
  const { field, fieldState } = useController({ control, name: 'dueAt' });
  const submitTask = handleSubmit(({ title, dueAt = null }) =>
    onSave(applyTaskInput({ title, dueAt }, item)),
  );
  return (
    <Dialog
      title={item ? 'Edit task' : 'Add a task'}
      confirmLabel={item ? 'Save' : 'Add'}
      errorMessage={fieldState.error?.message}
      onConfirm={submitTask}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoFocus={item === undefined}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <DueTimeField value={field.value ?? null} onChange={field.onChange} />
    </Dialog>
  );
}
