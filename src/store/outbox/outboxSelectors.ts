import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import {
  isCapture,
  type OutboxItem,
  type QueuedTaskChange,
} from './outboxItem';

/** In the order of sending. */
export const selectOutboxItems = createSelector(
  [(state: RootState) => state.outbox.entities],
  (itemsById): OutboxItem[] =>
    Object.values(itemsById).sort(
      (first, second) => first.sequence - second.sequence,
    ),
);

export function selectNextSequence(state: RootState): number {
  return (selectOutboxItems(state).at(-1)?.sequence ?? 0) + 1;
}

export function selectOutboxItem(
  state: RootState,
  id: string,
): OutboxItem | undefined {
  return state.outbox.entities[id];
}

export function selectQueuedTaskChange(
  state: RootState,
  taskId: string,
): QueuedTaskChange | undefined {
  const item = selectOutboxItem(state, taskId);
  return item?.kind === 'task_change' ? item : undefined;
}

/** The notes that signing out would erase. An unreadable item may be one. */
export function selectUnsentNoteCount(state: RootState): number {
  return (
    selectOutboxItems(state).filter(isCapture).length +
    state.outbox.unreadableCount
  );
}

export function selectUnsentTaskChangeCount(state: RootState): number {
  return selectOutboxItems(state).filter(item => item.kind === 'task_change')
    .length;
}

/** From 0 to 1 while the note's recording is being sent, otherwise null. */
export function selectUploadProgress(
  state: RootState,
  noteId: string,
): number | null {
  const { upload } = state.outbox;
  return upload?.noteId === noteId ? upload.fraction : null;
}

/** True from a transient send failure until a drain succeeds. */
export function selectIsOutboxRetrying(state: RootState): boolean {
  return state.outbox.retryCount > 0;
}
