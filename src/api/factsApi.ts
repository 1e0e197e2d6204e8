import type {
  CreateFactBody,
  FactDetail,
  UpdateFactBody,
} from '@curbnote/common';
import type { HttpClient } from './httpClient';

export type FactsApi = {
  createFact: (clientId: string, body: CreateFactBody) => Promise<FactDetail>;
  getFact: (factId: string) => Promise<FactDetail>;
  updateFact: (factId: string, body: UpdateFactBody) => Promise<FactDetail>;
  deleteFact: (factId: string) => Promise<void>;
};

export function createFactsApi({ sendRequest }: HttpClient): FactsApi {
  return {
    createFact: (clientId, body) =>
      sendRequest('POST', `/clients/${clientId}/facts`, { data: body }),
    getFact: factId => sendRequest('GET', `/facts/${factId}`),
    updateFact: (factId, body) =>
      sendRequest('PATCH', `/facts/${factId}`, { data: body }),
    deleteFact: factId => sendRequest('DELETE', `/facts/${factId}`),
  };
}
