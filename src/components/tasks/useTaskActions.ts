import type { Task } from '@curbnote/common';
import { useAppDispatch } from '../../hooks/useStore';
import {
  completeTask,
  snoozeTask,
  type TaskUndo,
  undoTaskChange,
} from '../../store';
import { formatDayAndTime } from '../../utils/dates';
import { showErrorToast, showToast } from '../overlays/toast';

/** Each resolves to whether the change was saved, and never rejects. */
type TaskActions = {
  completeTaskWithUndo: (task: Task) => Promise<boolean>;
  snoozeTaskWithUndo: (task: Task, dueTime: Date) => Promise<boolean>;
};

/** The task changes that work offline. A toast offers Undo, or shows the error. */
export function useTaskActions(): TaskActions {
  const dispatch = useAppDispatch();

  async function reportChange(
    change: Promise<TaskUndo>,
    message: string,
  ): Promise<boolean> {
    try {
      const undo = await change;
      showToast(message, {
        label: 'Undo',
        onPress: () => dispatch(undoTaskChange(undo)).catch(showErrorToast),
      });
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  return {
    completeTaskWithUndo: task =>
      reportChange(dispatch(completeTask(task)), `Done: ${task.title}`),
    snoozeTaskWithUndo: (task, dueTime) =>
      reportChange(
        dispatch(snoozeTask(task, dueTime)),
        `Snoozed: ${formatDayAndTime(dueTime, new Date())}`,
      ),
  };
}
