import { type CreateTaskBody, createTaskBodySchema } from '@curbnote/common';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { ClientChooserSheet } from '../../components/clients/ClientChooserSheet';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RootScreenProps } from '../../navigation/routes';
import { createTask, selectClient } from '../../store';
import { DateTimeRow } from './DateTimeRow';
import { ReminderWarning } from './ReminderWarning';

const newTaskFormSchema = createTaskBodySchema.required();

export function NewTaskScreen({
  route,
}: RootScreenProps<'NewTask'>): ReactElement {
  const dispatch = useAppDispatch();
  const [taskId] = useState(() => createUuid());
  const [isChooserVisible, setIsChooserVisible] = useState(false);
  const form = useForm<Required<CreateTaskBody>>({
    resolver: zodResolver(newTaskFormSchema),
    defaultValues: {
      id: taskId,
      title: '',
      dueAt: null,
      clientId: route.params?.clientId ?? null,
    },
  });
  const { control, formState } = form;
  const title = useWatch({ control, name: 'title' });
  const { field: dueAtField } = useController({ control, name: 'dueAt' });
  const { field: clientIdField } = useController({ control, name: 'clientId' });
  const client = useAppSelector(state =>
    selectClient(state, clientIdField.value),
  );

  const saveTask = createSubmitHandler(form, body =>
    dispatch(createTask(body)),
  );

  return (
    <FormScreen
      title="New task"
      formState={formState}
      hasInput={title.trim() !== ''}
      onSave={saveTask}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Send the inspection report"
        autoFocus
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <DetailCard>
        <DateTimeRow
          label="Due"
          value={dueAtField.value}
          errorMessage={formState.errors.dueAt?.message}
          onChange={dueAtField.onChange}
          onClear={() => dueAtField.onChange(null)}
        />
        <DetailRow
          caption="Client"
          label={client?.name ?? 'None'}
          onPress={() => setIsChooserVisible(true)}
        />
      </DetailCard>
      {dueAtField.value !== null && (
        <ReminderWarning reminderAt={dueAtField.value} />
      )}
      <ClientChooserSheet
        title="Who is this task for?"
        isVisible={isChooserVisible}
        onSelect={({ id }) => clientIdField.onChange(id)}
        onSelectNone={() => clientIdField.onChange(null)}
        onClose={() => setIsChooserVisible(false)}
      />
    </FormScreen>
  );
}
