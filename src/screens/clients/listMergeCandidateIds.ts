import { type Client, normalizeName } from '@curbnote/common';
import { searchClients } from '../../store';

/** Returns the ids of the clients whose name shares a word with `name`. */
export function listMergeCandidateIds(
  clients: Client[],
  name: string,
): string[] {
  return normalizeName(name).flatMap(word =>
    searchClients(clients, word)
      .filter(client => normalizeName(client.name).includes(word))
      .map(client => client.id),
  );
}
