import type {
  CreateTaskBody,
  ListTasksQuery,
  Page,
  Task,
  UpdateTaskBody,
} from '@curbnote/common';
import type { HttpClient } from './httpClient';

export type TasksApi = {
  listTasks: (query: Partial<ListTasksQuery>) => Promise<Page<Task>>;
  getTask: (taskId: string) => Promise<Task>;
  createTask: (body: CreateTaskBody) => Promise<Task>;
  updateTask: (taskId: string, body: UpdateTaskBody) => Promise<Task>;
};

export function createTasksApi({ sendRequest }: HttpClient): TasksApi {
  return {
    listTasks: query => sendRequest('GET', '/tasks', { params: query }),
    getTask: taskId => sendRequest('GET', `/tasks/${taskId}`),
    createTask: body => sendRequest('POST', '/tasks', { data: body }),
    updateTask: (taskId, body) =>
      sendRequest('PATCH', `/tasks/${taskId}`, { data: body }),
  };
}
