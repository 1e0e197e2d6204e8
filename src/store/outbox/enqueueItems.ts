import type { AppThunk, RootState } from '../types';
import { drainOutbox } from './drainOutbox';
import type { OutboxItem } from './outboxItem';
import { selectNextSequence } from './outboxSelectors';
import { storeOutboxItems } from './outboxWrites';

/** Resolves once the items are on disk. Sending continues in the background. */
export function enqueueItems(
  createItems: (sequence: number, state: RootState) => OutboxItem[],
): AppThunk {
  return async dispatch => {
    await dispatch(
      storeOutboxItems(state => createItems(selectNextSequence(state), state)),
    );
    dispatch(drainOutbox());
  };
}
