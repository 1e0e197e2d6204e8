import {
  applyTaskUpdate,
  type Task,
  type UpdateTaskBody,
  updateTaskBodySchema,
} from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  type Control,
  type FormState,
  useForm,
  useWatch,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { useAppDispatch } from '../../hooks/useStore';
import { updateTask } from '../../store';

const taskFormSchema = updateTaskBodySchema.omit({ status: true }).required();

type TaskFormValues = Pick<Task, 'title' | 'dueAt' | 'reminderAt'>;

export type TaskForm = Pick<Task, 'dueAt' | 'reminderAt'> & {
  control: Control<TaskFormValues>;
  formState: FormState<TaskFormValues>;
  isSaved: boolean;
  /** Also moves the reminder. */
  setDueAt: (dueAt: string | null) => void;
  setReminderAt: (reminderAt: string | null) => void;
  /** A failure becomes `formState.errors.root`. */
  saveChanges: () => Promise<void>;
  discardChanges: () => void;
};

function getFormValues({ title, dueAt, reminderAt }: Task): TaskFormValues {
  return { title, dueAt, reminderAt };
}

/** Omits what is unchanged, which another device may have edited meanwhile. */
function buildUpdate(task: Task, values: TaskFormValues): UpdateTaskBody {
  const { title, dueAt, reminderAt } = values;
  const isRescheduled = dueAt !== task.dueAt || reminderAt !== task.reminderAt;
  return {
    ...(title !== task.title && { title }),
    ...(isRescheduled && { dueAt, reminderAt }),
  };
}

/** The unsaved edits of `task`. Unedited fields follow changes of `task`. */
export function useTaskForm(task: Task): TaskForm {
  const dispatch = useAppDispatch();
  const form = useForm<TaskFormValues>({
    resolver: zodResolver(taskFormSchema),
    values: getFormValues(task),
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState, reset, setValue } = form;
  // Not `isSubmitSuccessful`, which resets when the saved `task` arrives.
  const [isSaved, setIsSaved] = useState(false);
  const [dueAt, reminderAt] = useWatch({
    control,
    name: ['dueAt', 'reminderAt'],
  });

  function setInstant(
    name: 'dueAt' | 'reminderAt',
    value: string | null,
  ): void {
    setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function setDueAt(newDueAt: string | null): void {
    const movedTask = applyTaskUpdate(
      { ...task, dueAt, reminderAt },
      { dueAt: newDueAt },
      new Date(),
    );
    setInstant('dueAt', movedTask.dueAt);
    setInstant('reminderAt', movedTask.reminderAt);
  }

  function discardChanges(): void {
    Keyboard.dismiss();
    reset(getFormValues(task), { keepDirtyValues: false });
  }

  const saveChanges = createSubmitHandler(form, async values => {
    await dispatch(updateTask(task.id, buildUpdate(task, values)));
    setIsSaved(true);
  });

  return {
    control,
    formState,
    isSaved,
    dueAt,
    reminderAt,
    setDueAt,
    setReminderAt: value => setInstant('reminderAt', value),
    saveChanges,
    discardChanges,
  };
}
