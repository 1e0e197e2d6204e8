import type {
  SetPasswordBody,
  UpdateAccountBody,
  User,
} from '@curbnote/common';
import type { HttpClient } from './httpClient';

export type AccountApi = {
  getAccount: () => Promise<User>;
  updateAccount: (body: UpdateAccountBody) => Promise<User>;
  setPassword: (body: SetPasswordBody) => Promise<void>;
  deleteAccount: () => Promise<void>;
};

export function createAccountApi({ sendRequest }: HttpClient): AccountApi {
  return {
    getAccount: () => sendRequest('GET', '/account'),
    updateAccount: body => sendRequest('PATCH', '/account', { data: body }),
    setPassword: body =>
      sendRequest('PUT', '/account/password', { data: body }),
    deleteAccount: () => sendRequest('DELETE', '/account'),
  };
}
