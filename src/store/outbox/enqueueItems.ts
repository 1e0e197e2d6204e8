import type { AppThunk, RootState } from '../types';
import { drainOutbox } from './drainOutbox';
import type { OutboxItem } from './outboxItem';
import { selectOutboxItems } from './outboxSelectors';
import { storeOutboxItems } from './outboxWrites';

function getNextSequence(state: RootState): number {
  return (selectOutboxItems(state).at(-1)?.sequence ?? 0) + 1;
}

/** Resolves once the items are on disk. Sending continues in the background. */
export function enqueueItems(
  createItems: (sequence: number, state: RootState) => OutboxItem[],
): AppThunk {
  return async dispatch => {
    await dispatch(
      storeOutboxItems(state => createItems(getNextSequence(state), state)),
    );
    dispatch(drainOutbox());
  };
}
