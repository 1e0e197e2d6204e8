import type { Task } from '@curbnote/common';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { DiscardChangesGuard } from '../../components/forms/DiscardChangesGuard';
import { FormTextField } from '../../components/forms/FormTextField';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { InlineBanner } from '../../components/status/InlineBanner';
import { SnoozeSheet } from '../../components/tasks/SnoozeSheet';
import { useTaskActions } from '../../components/tasks/useTaskActions';
import { useDevice } from '../../device/DeviceContext';
import type { RunRemoval } from '../../hooks/useRetainedRecord';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { deleteTask } from '../../store';
import { ReminderWarning } from './ReminderWarning';
import { TaskLinksCard } from './TaskLinksCard';
import { TaskScheduleCard } from './TaskScheduleCard';
import { useTaskForm } from './useTaskForm';

type Props = { task: Task; runRemoval: RunRemoval; onClose: () => void };

/** Task Detail for an open task. */
export function TaskEditor({ task, runRemoval, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();
  const { completeTaskWithUndo } = useTaskActions();
  const form = useTaskForm(task);
  const { errors, dirtyFields, isDirty, isSubmitting } = form.formState;
  const completion = useSubmission();
  const [isSnoozeSheetVisible, setIsSnoozeSheetVisible] = useState(false);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const isSaving = isSubmitting || form.isSaved;

  // An effect, because DiscardChangesGuard must re-render before the screen closes.
  useEffect(() => {
    if (form.isSaved) {
      onClose();
    }
  }, [form.isSaved, onClose]);

  async function completeTaskAndClose(): Promise<void> {
    if (await completeTaskWithUndo(task)) {
      haptics.playFeedback('success');
      onClose();
    }
  }

  async function deleteTaskAndClose(): Promise<void> {
    await dispatch(deleteTask(task.id));
    onClose();
  }

  const editActions = (
    <>
      {errors.root?.message ? (
        <InlineBanner tone="danger" message={errors.root.message} />
      ) : null}
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          isDisabled={isSaving}
          onPress={form.discardChanges}
          style={styles.button}
        />
        <Button
          label="Save"
          isLoading={isSaving}
          onPress={form.saveChanges}
          style={styles.button}
        />
      </View>
    </>
  );

  const taskActions = (
    <View style={styles.buttons}>
      <Button
        label="Snooze"
        icon="alarm-outline"
        variant="secondary"
        onPress={() => setIsSnoozeSheetVisible(true)}
        style={styles.button}
      />
      <Button
        label="Complete"
        icon="checkmark"
        onPress={() =>
          completion.runAction(() => runRemoval(completeTaskAndClose))
        }
        style={styles.button}
      />
    </View>
  );

  return (
    <ScrollScreen
      title="Task"
      onBack={onClose}
      footer={isDirty || isSaving ? editActions : taskActions}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        multiline
        readOnly={isSaving}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <TaskScheduleCard form={form} />
      {form.reminderAt !== null && dirtyFields.reminderAt && (
        <ReminderWarning reminderAt={form.reminderAt} />
      )}
      <TaskLinksCard task={task} />
      <DetailCard>
        <DetailRow
          icon="trash-outline"
          label="Delete task"
          color="danger"
          hasChevron={false}
          onPress={() => setIsDeleteDialogVisible(true)}
        />
      </DetailCard>
      <SnoozeSheet
        task={isSnoozeSheetVisible ? task : null}
        onClose={() => setIsSnoozeSheetVisible(false)}
      />
      {isDeleteDialogVisible && (
        <ConfirmDialog
          title="Delete this task?"
          message="It leaves your list, and you won’t be reminded of it."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => runRemoval(deleteTaskAndClose)}
          onClose={() => setIsDeleteDialogVisible(false)}
        />
      )}
      <DiscardChangesGuard
        hasUnsavedChanges={isDirty && !form.isSaved && !isDeleteDialogVisible}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%' },
});
