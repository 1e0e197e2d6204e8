import type { Task } from '@curbnote/common';
import { isOverdue } from '../../components/tasks/taskTiming';
import { getDayOffset } from '../../utils/dates';

const GROUP_TITLES = ['Overdue', 'Today', 'Upcoming', 'No date'] as const;

type GroupTitle = (typeof GROUP_TITLES)[number];

/** A section of a SectionList. */
export type TaskGroup = { key: GroupTitle; data: Task[] };

function getGroupTitle(task: Task, now: Date): GroupTitle {
  if (isOverdue(task, now)) {
    return 'Overdue';
  }
  if (task.dueAt === null) {
    return 'No date';
  }
  return getDayOffset(task.dueAt, now) === 0 ? 'Today' : 'Upcoming';
}

/** Returns the non-empty groups. Each keeps the order of `tasks`. */
export function groupTasks(tasks: Task[], now: Date): TaskGroup[] {
  const groups: TaskGroup[] = GROUP_TITLES.map(key => ({ key, data: [] }));
  for (const task of tasks) {
    groups[GROUP_TITLES.indexOf(getGroupTitle(task, now))].data.push(task);
  }
  return groups.filter(group => group.data.length > 0);
}
