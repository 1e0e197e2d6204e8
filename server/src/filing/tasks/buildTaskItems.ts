import {
  type ClientMatch,
  createReviewFlag,
  normalizeText,
  type Proposal,
  PROPOSAL_MAX_ITEM_COUNT,
  type Task,
  TASK_TITLE_MAX_LENGTH,
  type TaskStatus,
  type TextSpan,
} from '@curbnote/common';
import type {
  ExtractedMention,
  ExtractedTask,
  ExtractedTaskChange,
} from '../../ai/NoteExtractor';
import { locateSource, type MentionScope } from '../text/sourceChecks';
import { truncateText } from '../text/truncateText';
import { isSimilarTitle, matchTask } from './matchTask';
import { readDueTime } from './readDueTime';

type ProposedTask = Proposal['tasks'][number];
type ProposedTaskChange = Proposal['taskChanges'][number];
type TaskItems = Pick<Proposal, 'tasks' | 'taskChanges'> & {
  coveredSpans: TextSpan[];
};

const DEFAULT_TITLE = 'Follow up';
const NOT_DONE =
  /\b(?:(?:have|has|did)(?:n['’]?t| not)|not yet|never|forgot|still (?:need|have)|tried)\b/i;
const RESCHEDULING = /\b(?:moved|pushed|rescheduled|postponed|is now)\b/i;

const STATUS_BY_ACTION: Record<ExtractedTaskChange['action'], TaskStatus> = {
  complete: 'done',
  move: 'open',
  cancel: 'deleted',
};

/** `fallbackReason` flags the task where nothing else does. */
function buildTask(
  task: ExtractedTask,
  scope: MentionScope,
  fallbackReason: string | null,
): ProposedTask {
  const source = locateSource(task.sourceText, scope);
  const due = readDueTime(task, source.span, scope);
  const title = task.title || task.sourceText || DEFAULT_TITLE;
  return {
    title: truncateText(title, TASK_TITLE_MAX_LENGTH),
    dueAt: due.dueAt,
    sourceSpan: source.span,
    ...createReviewFlag(
      source.reviewReason ??
        due.reviewReason ??
        (title.length > TASK_TITLE_MAX_LENGTH
          ? 'Shortened to fit'
          : fallbackReason),
    ),
  };
}

/** Returns null when no open task fits `change`. */
function buildTaskChange(
  change: ExtractedTaskChange,
  clientMatch: ClientMatch,
  openTasks: Task[],
  scope: MentionScope,
): ProposedTaskChange | null {
  const match = matchTask(change, clientMatch, openTasks);
  if (!match) {
    return null;
  }
  const { task } = match;
  const source = locateSource(change.sourceText, scope);
  const due =
    change.action === 'move'
      ? readDueTime(change, source.span, scope, task.dueAt)
      : null;
  const isNegatedCompletion =
    change.action === 'complete' && NOT_DONE.test(change.sourceText);
  return {
    taskId: task.id,
    title: task.title,
    status: STATUS_BY_ACTION[change.action],
    dueAt: due ? due.dueAt : task.dueAt,
    previousDueAt: task.dueAt,
    sourceSpan: source.span,
    ...createReviewFlag(
      source.reviewReason ??
        match.reviewReason ??
        (isNegatedCompletion ? 'Is this really done?' : null) ??
        due?.reviewReason ??
        (due?.dueAt === null ? 'No new date given' : null),
    ),
  };
}

function getTaskKey({ title, dueAt }: Pick<Task, 'title' | 'dueAt'>): string {
  return `${dueAt} ${normalizeText(title)}`;
}

/** Returns the new tasks of `mention`, and its changes to `openTasks`. */
export function buildTaskItems(
  mention: ExtractedMention,
  clientMatch: ClientMatch,
  openTasks: Task[],
  scope: MentionScope,
): TaskItems {
  const clientName = clientMatch.name ?? '';
  const ownTasks = openTasks.filter(
    task => task.clientId === clientMatch.clientId,
  );
  const tasks = mention.tasks.map(task => {
    const mayBeMove =
      RESCHEDULING.test(task.sourceText) &&
      ownTasks.some(({ title }) =>
        isSimilarTitle(title, task.title, clientName),
      );
    return buildTask(
      task,
      scope,
      mayBeMove ? 'You already have a task like this' : null,
    );
  });
  const changesByTaskId = new Map<string, ProposedTaskChange>();
  for (const extracted of mention.taskChanges) {
    const change = buildTaskChange(extracted, clientMatch, openTasks, scope);
    if (change) {
      changesByTaskId.set(change.taskId, change);
    } else if (extracted.action === 'move') {
      // The appointment needs a reminder, though it never had a task.
      tasks.push(buildTask(extracted, scope, 'No open task found to move'));
    }
  }
  const changes = [...changesByTaskId.values()];
  const moves = changes.filter(change => change.status === 'open');

  const tasksByKey = new Map(tasks.map(task => [getTaskKey(task), task]));
  for (const ownTask of ownTasks) {
    tasksByKey.delete(getTaskKey(ownTask));
  }
  const duplicatesMove = (task: ProposedTask): boolean =>
    moves.some(
      move =>
        move.dueAt === task.dueAt &&
        isSimilarTitle(move.title, task.title, clientName),
    );
  return {
    tasks: [...tasksByKey.values()]
      .filter(task => !duplicatesMove(task))
      .slice(0, PROPOSAL_MAX_ITEM_COUNT),
    taskChanges: changes.filter(
      change =>
        change.status !== 'open' || change.dueAt !== change.previousDueAt,
    ),
    coveredSpans: [...tasks, ...changes].flatMap(item => item.sourceSpan ?? []),
  };
}
