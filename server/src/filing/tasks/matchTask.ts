import type { ClientMatch, Task } from '@curbnote/common';
import type { ExtractedTaskChange } from '../../ai/NoteExtractor';
import { countSharedKeywords, getKeywords } from '../text/keywords';

type TaskMatch = { task: Task; reviewReason: string | null };

/** "Sent the disclosures" is no evidence for the task "Send comps". */
const GENERIC_VERBS = 'send sent get got';

/** Whether one title has every keyword of the other, the client's name aside. */
export function isSimilarTitle(
  firstTitle: string,
  secondTitle: string,
  clientName: string,
): boolean {
  const first = getKeywords(firstTitle, clientName);
  const second = getKeywords(secondTitle, clientName);
  const sharedCount = countSharedKeywords(first, second);
  return sharedCount > 0 && sharedCount === Math.min(first.size, second.size);
}

/** Whether the note's own words fit `task` better than any other of `tasks`. */
function isUniqueBestMatch(
  task: Task,
  tasks: Task[],
  sourceKeywords: Set<string>,
): boolean {
  const getScore = ({ title }: Task): number =>
    countSharedKeywords(getKeywords(title), sourceKeywords);
  const score = getScore(task);
  return (
    score > 0 && tasks.every(other => other === task || getScore(other) < score)
  );
}

/**
 * Finds the open task that `change` is about. The title is the fallback for an
 * id that is missing, invented, or of a client other than the chosen one.
 */
export function matchTask(
  change: ExtractedTaskChange,
  { status, clientId, name }: ClientMatch,
  openTasks: Task[],
): TaskMatch | null {
  const clientName = name ?? '';
  const ownTasks = openTasks.filter(task => task.clientId === clientId);
  const otherTasks = openTasks.filter(
    task => status === 'unnamed' || task.clientId === null,
  );
  const candidates = [...ownTasks, ...otherTasks];
  const task =
    candidates.find(({ id }) => id === change.taskId) ??
    candidates.find(({ title }) =>
      isSimilarTitle(title, change.title, clientName),
    );
  if (!task) {
    return null;
  }
  const excludedWords = `${clientName} ${GENERIC_VERBS}`;
  const sourceKeywords = getKeywords(change.sourceText, excludedWords);
  const hasAllTitleKeywords = [...getKeywords(task.title, excludedWords)].every(
    keyword => sourceKeywords.has(keyword),
  );
  const isCertain =
    (task.id === change.taskId || hasAllTitleKeywords) &&
    task.clientId === clientId &&
    isUniqueBestMatch(task, candidates, sourceKeywords);
  return { task, reviewReason: isCertain ? null : 'Is this the right task?' };
}
