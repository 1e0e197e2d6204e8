import { selectUser } from './account/accountSlice';
import { refreshAccount } from './account/accountThunks';
import { selectIsOnline } from './connectionSlice';
import { refreshClients } from './clients/refreshClients';
import { refreshNotes } from './notes/refreshNotes';
import { refreshTasks } from './tasks/refreshTasks';
import type { AppThunk, RootState } from './types';

const RETRY_DELAY_MS = 30_000;

function hasFailedRefresh(state: RootState): boolean {
  return (
    selectUser(state) === null ||
    [state.clients, state.tasks, state.notes].some(
      ({ loadState }) => loadState.errorMessage !== null,
    )
  );
}

/** Refreshes all server data, and again later if any part fails. Never rejects. */
export function refreshAll(): AppThunk {
  return async (dispatch, getState, { jobs }) => {
    await Promise.all([
      dispatch(refreshAccount()),
      dispatch(refreshClients()),
      dispatch(refreshTasks()),
      dispatch(refreshNotes()),
    ]);
    if (selectIsOnline(getState()) && hasFailedRefresh(getState())) {
      jobs.setTimer('refreshAll', RETRY_DELAY_MS, () => dispatch(refreshAll()));
    }
  };
}
