import { ApiError, getErrorMessage } from '../../api/errors';
import { runBestEffort } from '../../utils/runBestEffort';
import type { AppThunk, RootState } from '../types';
import { throwStorageError } from '../userDatabases';
import type { OutboxItem, QueuedCapture } from './outboxItem';
import { selectOutboxItem } from './outboxSelectors';
import { outboxActions } from './outboxSlice';
import { removeStoredItem, writeStoredItems } from './outboxStorage';

// Every change to the outbox is in this file. The changes run one at a time,
// and each reaches the database before the store.
const JOB_KEY = 'writeOutbox';

/** False once the agent has replaced `item`, as while its request was in flight. */
export function isCurrentItem(state: RootState, item: OutboxItem): boolean {
  return selectOutboxItem(state, item.id) === item;
}

/** Adds or replaces items. If the write fails, rejects and changes nothing. */
export function storeOutboxItems(
  createItems: (state: RootState) => OutboxItem[],
): AppThunk {
  return (dispatch, getState, { jobs, outboxDatabase }) =>
    jobs.runSerially(JOB_KEY, async () => {
      const items = createItems(getState());
      if (items.length > 0) {
        await writeStoredItems(outboxDatabase, items).catch(throwStorageError);
        dispatch(outboxActions.itemsStored(items));
      }
    });
}

/** For items that the database has an earlier version of, so a failed write loses nothing. */
export function updateOutboxItems(
  createItems: (state: RootState) => OutboxItem[],
): AppThunk {
  return (dispatch, getState, { jobs, outboxDatabase }) =>
    jobs.runSerially(JOB_KEY, async () => {
      const items = createItems(getState());
      if (items.length > 0) {
        await runBestEffort('updateOutboxItems', () =>
          writeStoredItems(outboxDatabase, items),
        );
        dispatch(outboxActions.itemsStored(items));
      }
    });
}

/** Writes an item to the database alone, so only the next launch would send it. */
export function reserveOutboxItem(item: OutboxItem): AppThunk {
  return (_dispatch, _getState, { jobs, outboxDatabase }) =>
    jobs.runSerially(JOB_KEY, () =>
      writeStoredItems(outboxDatabase, [item]).catch(throwStorageError),
    );
}

/** Undoes `reserveOutboxItem`. Never rejects. */
export function removeReservedItem(id: string): AppThunk {
  return (_dispatch, _getState, { jobs, outboxDatabase }) =>
    runBestEffort('removeReservedItem', () =>
      jobs.runSerially(JOB_KEY, () => removeStoredItem(outboxDatabase, id)),
    );
}

/** If the write fails, the next launch sends `item` again, which is idempotent. */
export function removeOutboxItem(item: OutboxItem): AppThunk {
  return (dispatch, getState, { jobs, outboxDatabase }) =>
    jobs.runSerially(JOB_KEY, async () => {
      if (isCurrentItem(getState(), item)) {
        await runBestEffort('removeOutboxItem', () =>
          removeStoredItem(outboxDatabase, item.id),
        );
        dispatch(outboxActions.itemRemoved(item.id));
      }
    });
}

/** If the write fails, `item` is pending again at the next launch. */
export function markCaptureFailed(
  item: QueuedCapture,
  error: unknown,
): AppThunk {
  const failure = {
    code: error instanceof ApiError ? error.code : null,
    message: getErrorMessage(error),
  };
  return updateOutboxItems(state =>
    isCurrentItem(state, item) ? [{ ...item, failure }] : [],
  );
}
