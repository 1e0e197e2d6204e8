import type {
  Client,
  ClientNameBody,
  CreateClientBody,
  MergeClientBody,
  Page,
  PageQuery,
} from '@curbnote/common';
import type { HttpClient } from './httpClient';

export type ClientsApi = {
  listClients: (query: Partial<PageQuery>) => Promise<Page<Client>>;
  getClient: (clientId: string) => Promise<Client>;
  createClient: (body: CreateClientBody) => Promise<Client>;
  renameClient: (clientId: string, body: ClientNameBody) => Promise<Client>;
  mergeClient: (clientId: string, body: MergeClientBody) => Promise<Client>;
  deleteClient: (clientId: string) => Promise<void>;
};

export function createClientsApi({ sendRequest }: HttpClient): ClientsApi {
  return {
    listClients: query => sendRequest('GET', '/clients', { params: query }),
    getClient: clientId => sendRequest('GET', `/clients/${clientId}`),
    createClient: body => sendRequest('POST', '/clients', { data: body }),
    renameClient: (clientId, body) =>
      sendRequest('PATCH', `/clients/${clientId}`, { data: body }),
    mergeClient: (clientId, body) =>
      sendRequest('POST', `/clients/${clientId}/merge`, { data: body }),
    deleteClient: clientId => sendRequest('DELETE', `/clients/${clientId}`),
  };
}
