import type { ClientMatch, ClientReference } from '@curbnote/common';

/** The client that a review card is filed under. */
export type FilingClient =
  | { kind: 'existing'; id: string; name: string }
  | { kind: 'new'; name: string }
  | { kind: 'none' };

export function createExistingClient({
  id,
  name,
}: ClientReference): FilingClient {
  return { kind: 'existing', id, name };
}

/** Returns the preselected client, or null when the agent must choose one. */
export function getDefaultClient(match: ClientMatch): FilingClient | null {
  const { status, clientId, name, candidates, needsReview } = match;
  if (name === null) {
    return { kind: 'none' };
  }
  if (clientId !== null) {
    return createExistingClient({ id: clientId, name });
  }
  // A flagged name may be misheard, or that of a deleted client.
  return status === 'new' && candidates.length === 0 && !needsReview
    ? { kind: 'new', name }
    : null;
}
