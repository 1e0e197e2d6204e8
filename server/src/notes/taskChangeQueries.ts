import type { ConfirmedProposal, UpdateTaskBody } from '@curbnote/common';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { taskChanges } from '../database/schema';
import { isSameInstant, parseInstant } from '../tasks/instants';
import { getTask, updateTask } from '../tasks/taskQueries';
import type { NoteRow } from './noteQueries';
import { createStaleProposalError } from './resolveFilingTargets';

/**
 * Applies the changes, and stores the values that undo them. Throws
 * `stale_proposal` when a task is no longer as the agent saw it.
 */
export async function applyTaskChanges(
  transaction: Transaction,
  { userId, id: noteId }: NoteRow,
  changes: ConfirmedProposal['taskChanges'],
  now: Date,
): Promise<void> {
  // Of several changes to one task, the last one counts.
  const changesByTaskId = new Map(changes.map(item => [item.taskId, item]));
  for (const [taskId, change] of changesByTaskId) {
    const task = await getTask(transaction, userId, taskId);
    if (
      task.status !== 'open' ||
      !isSameInstant(task.dueAt, change.previousDueAt)
    ) {
      throw createStaleProposalError('task');
    }
    const { status, sourceSpan } = change;
    const dueAt = status === 'open' ? change.dueAt : task.dueAt;
    const update = { status, dueAt, changedBy: 'assistant' as const };
    await updateTask(transaction, userId, taskId, update, now);
    await transaction.insert(taskChanges).values({
      userId,
      noteId,
      taskId,
      status,
      dueAt: parseInstant(dueAt),
      previousDueAt: parseInstant(task.dueAt),
      previousReminderAt: parseInstant(task.reminderAt),
      sourceSpan,
      createdAt: now,
    });
  }
}

/**
 * Restores the tasks that the note changed. A status or due time that was
 * changed again since then stays as it is.
 */
export async function revertTaskChanges(
  transaction: Transaction,
  { userId, id: noteId }: NoteRow,
  now: Date,
): Promise<void> {
  const changes = await transaction
    .delete(taskChanges)
    .where(and(eq(taskChanges.userId, userId), eq(taskChanges.noteId, noteId)))
    .returning();
  for (const change of changes) {
    const task = await getTask(transaction, userId, change.taskId);
    const update: UpdateTaskBody = {};
    if (change.status !== 'open' && task.status === change.status) {
      update.status = 'open';
    }
    if (change.status === 'open' && isSameInstant(task.dueAt, change.dueAt)) {
      update.dueAt = change.previousDueAt?.toISOString() ?? null;
      update.reminderAt = change.previousReminderAt?.toISOString() ?? null;
    }
    await updateTask(
      transaction,
      userId,
      task.id,
      { ...update, changedBy: 'assistant' },
      now,
    );
  }
}
