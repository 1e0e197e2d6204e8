import {
  factSchema,
  type CreateFactBody,
  type Fact,
  type FactDetail,
} from '@curbnote/common';
import { ignoreNotFound } from '../../api/errors';
import { storeItem } from '../collection';
import type { AppThunk } from '../types';
import { selectClient, selectClientOfFact } from './clientSelectors';
import { clientActions } from './clientsSlice';
import { refreshClients } from './refreshClients';

function upsertFact(facts: Fact[], fact: Fact): Fact[] {
  return facts.some(({ id }) => id === fact.id)
    ? facts.map(existing => (existing.id === fact.id ? fact : existing))
    : [...facts, fact];
}

function storeFact(detail: FactDetail): AppThunk<FactDetail> {
  return async (dispatch, getState) => {
    const client = selectClient(getState(), detail.clientId);
    if (client === undefined) {
      dispatch(refreshClients());
    } else {
      // Parsing strips the history, which the store does not hold.
      const facts = upsertFact(client.facts, factSchema.parse(detail));
      dispatch(
        storeItem(clientActions, {
          ...client,
          facts,
          updatedAt: detail.updatedAt,
        }),
      );
    }
    return detail;
  };
}

export function createFact(
  clientId: string,
  body: CreateFactBody,
): AppThunk<FactDetail> {
  return async (dispatch, _getState, { api }) =>
    dispatch(storeFact(await api.createFact(clientId, body)));
}

export function updateFact(
  factId: string,
  value: string,
): AppThunk<FactDetail> {
  return async (dispatch, _getState, { api }) =>
    dispatch(storeFact(await api.updateFact(factId, { value })));
}

export function deleteFact(factId: string): AppThunk {
  return async (dispatch, getState, { api }) => {
    await api.deleteFact(factId).catch(ignoreNotFound);
    const client = selectClientOfFact(getState(), factId);
    if (client !== undefined) {
      const facts = client.facts.filter(fact => fact.id !== factId);
      const updatedAt = new Date().toISOString();
      dispatch(storeItem(clientActions, { ...client, facts, updatedAt }));
    }
  };
}
