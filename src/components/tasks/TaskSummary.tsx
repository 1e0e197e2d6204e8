import type { Task } from '@curbnote/common';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime, hasPassed } from '../../utils/dates';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';

type Props = {
  task: Task;
  clientName: string | undefined;
  now: Date;
  isChecked: boolean;
};

/** The text of a TaskRow, and its reminder mark. */
export function TaskSummary({
  task,
  clientName,
  now,
  isChecked,
}: Props): ReactElement {
  const { title, dueAt, reminderAt } = task;
  const hasDueTimePassed = hasPassed(dueAt, now);
  const hasReminderPassed = hasPassed(reminderAt, now);
  return (
    <>
      <View style={styles.textColumn}>
        <AppText
          color={isChecked ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={isChecked && styles.checkedTitle}
        >
          {title}
        </AppText>
        {clientName || dueAt ? (
          // Separate texts, so that a long name cannot truncate the due time.
          <View style={styles.subtitle}>
            {clientName ? (
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {dueAt ? `${clientName} ·` : clientName}
              </AppText>
            ) : null}
            {dueAt ? (
              <AppText
                variant="caption"
                color={hasDueTimePassed ? 'danger' : 'textMuted'}
              >
                {formatDayAndTime(dueAt, now)}
              </AppText>
            ) : null}
          </View>
        ) : null}
        {hasReminderPassed && !hasDueTimePassed && (
          <AppText variant="caption" color="danger">
            Reminder time has passed
          </AppText>
        )}
      </View>
      {reminderAt !== null && !hasReminderPassed && (
        <View role="img" aria-label="Reminder set">
          <Icon name="notifications-outline" size={16} color="textMuted" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  textColumn: { flex: 1, gap: 2 },
  checkedTitle: { textDecorationLine: 'line-through' },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
});
