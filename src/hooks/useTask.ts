import type { Task } from '@curbnote/common';
import { useMemo } from 'react';
import type { Api } from '../api/createApi';
import { selectTask } from '../store';
import { useApi, type RequestState } from './useApi';
import { useAppSelector } from './useStore';

/** Returns a task from the store, or fetches one that it lacks, such as a closed task. */
export function useTask(
  taskId: string,
): RequestState & { task: Task | undefined } {
  const storedTask = useAppSelector(state => selectTask(state, taskId));
  const isStored = storedTask !== undefined;
  const request = useApi(
    useMemo(
      () => (isStored ? null : (api: Api) => api.getTask(taskId)),
      [isStored, taskId],
    ),
  );
  return { ...request, task: storedTask ?? request.data };
}
