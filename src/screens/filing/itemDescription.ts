import type {
  FactChange,
  NewTask,
  TaskChange,
  TaskStatus,
} from '@curbnote/common';
import type { ColorName } from '../../theme';
import { formatDueTime } from '../../utils/dates';

/** The text of a fact, task or task change, proposed or filed. */
export type ItemDescription = {
  caption: string;
  /** Distinguishes a task that is closed from one that is created. */
  captionColor?: ColorName;
  title: string | null;
  previousValue: string | null;
  value: string;
  /** True when `value` is a new amount or date. */
  isAmountOrDate: boolean;
};

export type CaptionsByStatus = Record<TaskStatus, string>;

const CAPTION_COLORS: Partial<Record<TaskStatus, ColorName>> = {
  done: 'success',
  deleted: 'danger',
};

export function describeFactChange(change: FactChange): ItemDescription {
  return {
    caption: change.label,
    title: null,
    previousValue: change.previousValue,
    value: change.value,
    isAmountOrDate: change.amountCents !== null || change.key === 'timing',
  };
}

export function describeTask(
  task: NewTask,
  caption: string,
  now: Date,
): ItemDescription {
  return {
    caption,
    title: task.title,
    previousValue: null,
    value: formatDueTime(task.dueAt, now),
    isAmountOrDate: task.dueAt !== null,
  };
}

export function describeTaskChange(
  change: TaskChange,
  captions: CaptionsByStatus,
  now: Date,
): ItemDescription {
  const previousDueTime = formatDueTime(change.previousDueAt, now);
  const isMove = change.status === 'open';
  return {
    caption: captions[change.status],
    captionColor: CAPTION_COLORS[change.status],
    title: change.title,
    previousValue: isMove ? previousDueTime : null,
    value: isMove ? formatDueTime(change.dueAt, now) : previousDueTime,
    isAmountOrDate: isMove,
  };
}

/** "Budget, from 1.2M to 1.4M" */
export function formatAccessibilityLabel({
  caption,
  title,
  previousValue,
  value,
}: ItemDescription): string {
  const valueText =
    previousValue === null ? value : `from ${previousValue} to ${value}`;
  return [caption, title, valueText].filter(part => part !== null).join(', ');
}
