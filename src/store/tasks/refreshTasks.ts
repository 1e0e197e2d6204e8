import type { Task } from '@curbnote/common';
import { fetchAllPages, refreshCollection } from '../refreshCollection';
import type { AppThunk } from '../types';
import { taskActions } from './tasksSlice';

export function refreshTasks(): AppThunk {
  return (dispatch, _getState, { api }) =>
    dispatch(
      refreshCollection<Task>(taskActions, onItems =>
        fetchAllPages(api.listTasks, onItems),
      ),
    );
}
