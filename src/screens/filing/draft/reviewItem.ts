import { getFactIdentity, type Proposal } from '@curbnote/common';

type Item<Kind, Change> = {
  /** Stays the same when the server recomputes the proposal. */
  id: string;
  kind: Kind;
  change: Change;
};

export type FactItem = Item<'fact', Proposal['factChanges'][number]>;
export type TaskItem = Item<'task', Proposal['tasks'][number]>;
export type TaskChangeItem = Item<
  'task_change',
  Proposal['taskChanges'][number]
>;

/** One row of a review card. */
export type ReviewItem = FactItem | TaskItem | TaskChangeItem;

export function getFactItemId(
  fact: Pick<FactItem['change'], 'key' | 'label'>,
): string {
  return `fact:${getFactIdentity(fact)}`;
}

export function createFactItem(change: FactItem['change']): FactItem {
  return { id: getFactItemId(change), kind: 'fact', change };
}

export function createTaskItem(change: TaskItem['change']): TaskItem {
  return { id: `task:${change.dueAt}:${change.title}`, kind: 'task', change };
}

function createTaskChangeItem(
  change: TaskChangeItem['change'],
): TaskChangeItem {
  return { id: `task_change:${change.taskId}`, kind: 'task_change', change };
}

export function listProposalItems(proposal: Proposal): ReviewItem[] {
  return [
    ...proposal.factChanges.map(createFactItem),
    ...proposal.tasks.map(createTaskItem),
    ...proposal.taskChanges.map(createTaskChangeItem),
  ];
}
