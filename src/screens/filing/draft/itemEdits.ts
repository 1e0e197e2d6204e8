import {
  type CreateFactBody,
  createReviewFlag,
  type NewTask,
  parseFactValue,
  type TaskChange,
} from '@curbnote/common';
import { v4 as createUuid } from 'uuid';
import {
  createFactItem,
  type FactItem,
  type TaskChangeItem,
  type TaskItem,
} from './reviewItem';

// Each function returns `original` itself when `input` does not change it.

export function applyFactInput(
  input: CreateFactBody,
  currency: string,
  original?: FactItem,
): FactItem {
  const { key, label, value } = input;
  const change = original?.change;
  const hasSameValue = change?.value === value;
  if (
    original &&
    hasSameValue &&
    change.key === key &&
    change.label === label
  ) {
    return original;
  }
  const parsedValue = parseFactValue(value, { key, label, currency });
  const originalReason = hasSameValue ? change.reviewReason : null;
  return createFactItem({
    ...parsedValue,
    ...createReviewFlag(parsedValue.reviewReason ?? originalReason),
    key,
    label,
    changedBy: 'user',
    sourceSpan: change?.sourceSpan ?? null,
    // These depend on the card's client, so buildReviewCards sets them.
    previousValue: null,
    previousVersionId: null,
  });
}

export function applyTaskInput(
  { title, dueAt }: Pick<NewTask, 'title' | 'dueAt'>,
  original?: TaskItem,
): TaskItem {
  if (original === undefined) {
    const flag = createReviewFlag(null);
    const change = { title, dueAt, sourceSpan: null, ...flag };
    // An id made from the title could be that of a task that was edited since.
    return { id: createUuid(), kind: 'task', change };
  }
  const { change } = original;
  const hasSameDueTime = dueAt === change.dueAt;
  if (hasSameDueTime && title === change.title) {
    return original;
  }
  const flag = createReviewFlag(hasSameDueTime ? change.reviewReason : null);
  return { ...original, change: { ...change, title, dueAt, ...flag } };
}

export function applyTaskChangeInput(
  { status, dueAt }: Pick<TaskChange, 'status' | 'dueAt'>,
  original: TaskChangeItem,
): TaskChangeItem {
  const { change } = original;
  if (status === change.status && dueAt === change.dueAt) {
    return original;
  }
  const flag = createReviewFlag(null);
  return { ...original, change: { ...change, status, dueAt, ...flag } };
}
