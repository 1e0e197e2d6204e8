import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { DetailCard } from '../../components/layout/DetailCard';
import { DetailRow } from '../../components/layout/DetailRow';
import { getDefaultReminderAt } from '../../components/tasks/taskTiming';
import { usePalette } from '../../theme';
import { DateTimeRow } from './DateTimeRow';
import type { TaskForm } from './useTaskForm';

type Props = { form: TaskForm };

export function TaskScheduleCard({ form }: Props): ReactElement {
  const { dueAt, reminderAt, setDueAt, setReminderAt, formState } = form;
  const palette = usePalette();

  function toggleReminder(isEnabled: boolean): void {
    setReminderAt(isEnabled ? getDefaultReminderAt(dueAt, new Date()) : null);
  }

  return (
    <DetailCard>
      <DateTimeRow
        label="Due"
        value={dueAt}
        errorMessage={formState.errors.dueAt?.message}
        onChange={setDueAt}
        onClear={() => setDueAt(null)}
      />
      <DetailRow
        label="Reminder"
        accessory={
          <Switch
            aria-label="Reminder"
            value={reminderAt !== null}
            trackColor={{ false: palette.border, true: palette.success }}
            onValueChange={toggleReminder}
            style={styles.switch}
          />
        }
      />
      {reminderAt !== null && (
        <DateTimeRow
          label="Reminder"
          title="Remind me"
          value={reminderAt}
          errorMessage={formState.errors.reminderAt?.message}
          onChange={setReminderAt}
        />
      )}
    </DetailCard>
  );
}

const styles = StyleSheet.create({
  // The iOS Switch defaults to `flex-start`.
  switch: { alignSelf: 'center' },
});
