import type { Task } from '@curbnote/common';
import { type ReactElement, useState } from 'react';
import { useMinuteClock } from '../../hooks/useMinuteClock';
import { formatDayAndTime } from '../../utils/dates';
import { OptionSheet } from '../overlays/OptionSheet';
import { listSnoozeOptions } from './taskTiming';
import { useTaskActions } from './useTaskActions';

type Props = {
  /** Null closes the sheet. */
  task: Task | null;
  onClose: () => void;
};

export function SnoozeSheet({ task, onClose }: Props): ReactElement {
  const now = useMinuteClock();
  const { snoozeTaskWithUndo } = useTaskActions();
  // Keeps the options rendered during the closing animation.
  const [lastTask, setLastTask] = useState(task);
  if (task !== null && task !== lastTask) {
    setLastTask(task);
  }
  const snoozeOptions = lastTask ? listSnoozeOptions(lastTask, now) : [];

  return (
    <OptionSheet
      title="Snooze for"
      isVisible={task !== null}
      onClose={onClose}
      options={snoozeOptions.map(({ label, dueTime }) => ({
        label,
        description: formatDayAndTime(dueTime, now),
        icon: 'alarm-outline',
        onSelect: () => task && snoozeTaskWithUndo(task, dueTime),
      }))}
    />
  );
}
