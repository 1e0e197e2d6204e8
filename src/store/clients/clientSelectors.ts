import { normalizeText, type Client } from '@curbnote/common';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compareStrings } from '../../utils/compareStrings';
import type { LoadState } from '../collection';
import type { RootState } from '../types';

/** Starts with the name, so it is the sort key as well. */
const getSearchText = weakMapMemoize((client: Client): string =>
  [client.name, ...client.aliases].map(normalizeSearchText).join('\n'),
);

/** Drops apostrophes and periods, so that "obrien" finds O'Brien. */
function normalizeSearchText(name: string): string {
  return normalizeText(name).replace(/['.]/g, '');
}

export function selectClientsById(state: RootState): Record<string, Client> {
  return state.clients.entities;
}

export function selectClient(
  state: RootState,
  clientId: string | null | undefined,
): Client | undefined {
  return clientId ? state.clients.entities[clientId] : undefined;
}

/** Sorted by name. */
export const selectClients = createSelector(
  [selectClientsById],
  (clientsById): Client[] =>
    Object.values(clientsById)
      .map(client => ({ client, sortKey: getSearchText(client) }))
      .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
      .map(({ client }) => client),
);

export const selectClientOfFact = createSelector(
  [selectClientsById, (_state: RootState, factId: string) => factId],
  (clientsById, factId): Client | undefined =>
    Object.values(clientsById).find(({ facts }) =>
      facts.some(fact => fact.id === factId),
    ),
);

export function selectClientsLoadState(state: RootState): LoadState {
  return state.clients.loadState;
}

/** Returns the clients whose name or aliases contain every word of `query`. */
export function searchClients(clients: Client[], query: string): Client[] {
  const terms = normalizeSearchText(query).split(/[ ,-]/);
  return clients.filter(client => {
    const searchText = getSearchText(client);
    return terms.every(term => searchText.includes(term));
  });
}
