import { createAccountApi, type AccountApi } from './accountApi';
import { createAuthApi, type AuthApi } from './authApi';
import { createClientsApi, type ClientsApi } from './clientsApi';
import { createFactsApi, type FactsApi } from './factsApi';
import { createHttpClient, type HttpClientOptions } from './httpClient';
import { createNotesApi, type NotesApi } from './notesApi';
import { createQuestionsApi, type QuestionsApi } from './questionsApi';
import { createRecordingsApi, type RecordingsApi } from './recordingsApi';
import { createTasksApi, type TasksApi } from './tasksApi';

export type Api = AccountApi &
  AuthApi &
  ClientsApi &
  FactsApi &
  NotesApi &
  QuestionsApi &
  RecordingsApi &
  TasksApi;

export function createApi(options: HttpClientOptions): Api {
  const httpClient = createHttpClient(options);
  return {
    ...createAccountApi(httpClient),
    ...createAuthApi(httpClient),
    ...createClientsApi(httpClient),
    ...createFactsApi(httpClient),
    ...createNotesApi(httpClient),
    ...createQuestionsApi(httpClient),
    ...createRecordingsApi(httpClient),
    ...createTasksApi(httpClient),
  };
}
