import {
  TASK_STATUSES,
  type TaskStatus,
  updateTaskBodySchema,
} from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Chip } from '../../../components/controls/Chip';
import { ChipRow } from '../../../components/controls/ChipRow';
import { Dialog } from '../../../components/overlays/Dialog';
import { applyTaskChangeInput } from '../draft/itemEdits';
import type { TaskChangeItem } from '../draft/reviewItem';
import { DueTimeField } from './DueTimeField';

const ACTION_LABELS: Record<TaskStatus, string> = {
  open: 'Move',
  done: 'Complete',
  deleted: 'Delete',
};

const formSchema = updateTaskBodySchema
  .pick({ status: true, dueAt: true })
  .required();

type Props = {
  item: TaskChangeItem;
  onSave: (item: TaskChangeItem) => void;
  onCancel: () => void;
};

export function TaskChangeDialog({
  item,
  onSave,
  onCancel,
}: Props): ReactElement {
  const { title, status, dueAt } = item.change;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { status, dueAt },
  });
  const { field: statusField } = useController({ control, name: 'status' });
  const { field: dueField } = useController({ control, name: 'dueAt' });
  return (
    <Dialog
      title="Change task"
      message={title}
      confirmLabel="Save"
      errorMessage={formState.errors.dueAt?.message}
      onConfirm={handleSubmit(input =>
        onSave(applyTaskChangeInput(input, item)),
      )}
      onCancel={onCancel}
    >
      <ChipRow>
        {TASK_STATUSES.map(option => (
          <Chip
            key={option}
            label={ACTION_LABELS[option]}
            isSelected={option === statusField.value}
            onPress={() => statusField.onChange(option)}
          />
        ))}
      </ChipRow>
      {statusField.value === 'open' && (
        <DueTimeField value={dueField.value} onChange={dueField.onChange} />
      )}
    </Dialog>
  );
}
