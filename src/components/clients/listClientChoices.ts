import type { Client } from '@curbnote/common';
import { searchClients } from '../../store';

export type ClientChoice = {
  client: Client;
  /** Set on the first choice of each section, when there are candidates. */
  sectionTitle?: string;
};

type Options = {
  query: string;
  candidateIds?: string[];
  excludedClientId?: string;
};

function createSection(clients: Client[], title: string): ClientChoice[] {
  return clients.map((client, index) => ({
    client,
    sectionTitle: index === 0 ? title : undefined,
  }));
}

/** Returns the clients that match `query`, with `candidateIds` first and in that order. */
export function listClientChoices(
  clients: Client[],
  { query, candidateIds = [], excludedClientId }: Options,
): ClientChoice[] {
  const matches = searchClients(clients, query).filter(
    client => client.id !== excludedClientId,
  );
  const candidates = [...new Set(candidateIds)].flatMap(
    id => matches.find(client => client.id === id) ?? [],
  );
  if (candidates.length === 0) {
    return matches.map(client => ({ client }));
  }
  const otherClients = matches.filter(client => !candidates.includes(client));
  return [
    ...createSection(candidates, 'Closest matches'),
    ...createSection(otherClients, 'Other clients'),
  ];
}
