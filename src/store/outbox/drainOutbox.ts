import { ApiError, hasErrorCode } from '../../api/errors';
import { selectIsOnline } from '../connectionSlice';
import type { AppThunk, RootState } from '../types';
import { isCapture, type OutboxItem } from './outboxItem';
import { selectOutboxItems } from './outboxSelectors';
import { outboxActions } from './outboxSlice';
import { markCaptureFailed, removeOutboxItem } from './outboxWrites';
import { sendOutboxItem } from './sendOutboxItem';

const POLL_INTERVAL_MS = 2000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;
/** After this many retries, an upload no longer blocks the later items. */
const MAX_BLOCKING_RETRY_COUNT = 3;

function selectPendingItems(state: RootState): OutboxItem[] {
  return selectOutboxItems(state).filter(
    item => !isCapture(item) || item.failure === null,
  );
}

/** True when `error` is not caused by the item, so the next one would get it too. */
function affectsAllItems(error: unknown): boolean {
  return hasErrorCode(
    error,
    'no_network',
    'rate_limited',
    'notice_required',
    'session_expired',
  );
}

function shouldStopDrain(
  item: OutboxItem,
  error: unknown,
  retryCount: number,
): boolean {
  // An unreadable audio file, or a link too weak for it, is a network error too.
  const isStalledUpload =
    item.kind === 'recording' &&
    hasErrorCode(error, 'no_network') &&
    retryCount >= MAX_BLOCKING_RETRY_COUNT;
  return affectsAllItems(error) && !isStalledUpload;
}

/** Rejects only with a transient error, which leaves `item` pending. */
function attemptItem(item: OutboxItem): AppThunk {
  return async dispatch => {
    try {
      await dispatch(sendOutboxItem(item));
    } catch (error) {
      if (affectsAllItems(error)) {
        throw error;
      } else if (isCapture(item)) {
        await dispatch(markCaptureFailed(item, error));
      } else if (
        hasErrorCode(error, 'not_found', 'wrong_status', 'invalid_input')
      ) {
        // The change no longer applies to its task or note.
        await dispatch(removeOutboxItem(item));
      } else {
        throw error;
      }
    }
  };
}

/** Attempts each pending item once, in order. Resolves with the transient errors. */
function attemptPendingItems(): AppThunk<unknown[]> {
  return async (dispatch, getState) => {
    const errors: unknown[] = [];
    const attemptedItems = new Set<OutboxItem>();
    while (selectIsOnline(getState())) {
      const item = selectPendingItems(getState()).find(
        candidate => !attemptedItems.has(candidate),
      );
      if (item === undefined) {
        break;
      }
      attemptedItems.add(item);
      try {
        await dispatch(attemptItem(item));
      } catch (error) {
        errors.push(error);
        if (shouldStopDrain(item, error, getState().outbox.retryCount)) {
          break;
        }
      }
    }
    return errors;
  };
}

function getRetryDelayMs(errors: unknown[], retryCount: number): number {
  if (errors.length === 0) {
    // The server answered 202: it is still extracting a note.
    return POLL_INTERVAL_MS;
  }
  return Math.max(
    Math.min(INITIAL_BACKOFF_MS * 2 ** retryCount, MAX_BACKOFF_MS),
    ...errors.map(error =>
      error instanceof ApiError ? error.retryAfterMs : 0,
    ),
  );
}

/** Sends the pending items, and runs again while any remain. Never rejects. */
export function drainOutbox(): AppThunk {
  return (dispatch, getState, { jobs }) =>
    jobs.runCoalesced('drainOutbox', async () => {
      const errors = await dispatch(attemptPendingItems());
      const state = getState();
      const { retryCount } = state.outbox;
      dispatch(
        outboxActions.retryCountChanged(errors.length > 0 ? retryCount + 1 : 0),
      );
      if (selectIsOnline(state) && selectPendingItems(state).length > 0) {
        jobs.setTimer('drainOutbox', getRetryDelayMs(errors, retryCount), () =>
          dispatch(drainOutbox()),
        );
      }
    });
}
