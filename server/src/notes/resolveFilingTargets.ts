import {
  type Client,
  type ConfirmedProposal,
  getFactIdentity,
  normalizeText,
} from '@curbnote/common';
import { insertClient, listClientsByIds } from '../clients/clientQueries';
import { resolveClientIds } from '../clients/resolveClientIds';
import type { Transaction } from '../database/connection';
import { ApiError } from '../http/ApiError';
import { groupBy } from './groupBy';

/** Everything that the agent confirmed for one client, or for none. */
export type FilingTarget = Omit<ConfirmedProposal, 'id' | 'client'> & {
  clientId: string | null;
  proposalIds: string[];
};

/** `recordName` is the agent's word for the record that changed. */
export function createStaleProposalError(recordName: string): ApiError {
  return new ApiError(
    'stale_proposal',
    `A ${recordName} changed while you were reviewing. Check the note again.`,
  );
}

function getClientKey({ client }: ConfirmedProposal): string | null {
  if (client === null) {
    return null;
  }
  return 'id' in client ? client.id : `name:${normalizeText(client.name)}`;
}

async function findOrInsertClient(
  transaction: Transaction,
  userId: string,
  choice: NonNullable<ConfirmedProposal['client']>,
  now: Date,
): Promise<Client> {
  if ('name' in choice) {
    return insertClient(transaction, userId, choice.name, now);
  }
  const [client] = await listClientsByIds(transaction, userId, [choice.id]);
  if (client) {
    return client;
  }
  // Throws `not_found` unless the client was merged or deleted.
  await resolveClientIds(transaction, userId, [choice.id]);
  throw createStaleProposalError('client');
}

function assertFactsUnchanged(
  client: Client | null,
  factChanges: FilingTarget['factChanges'],
): void {
  for (const change of factChanges) {
    if (client === null) {
      throw new ApiError('invalid_input', 'Choose a client for these details.');
    }
    const identity = getFactIdentity(change);
    const fact = client.facts.find(item => getFactIdentity(item) === identity);
    if (change.previousVersionId !== (fact?.currentVersionId ?? null)) {
      throw createStaleProposalError('detail');
    }
  }
}

/**
 * Joins the proposals of each client, creates the new clients, and throws
 * `stale_proposal` when a client or a fact is no longer as the agent saw it.
 */
export async function resolveFilingTargets(
  transaction: Transaction,
  userId: string,
  confirmedProposals: ConfirmedProposal[],
  now: Date,
): Promise<FilingTarget[]> {
  const targets: FilingTarget[] = [];
  for (const group of groupBy(confirmedProposals, getClientKey).values()) {
    const choice = group[0].client;
    const client =
      choice && (await findOrInsertClient(transaction, userId, choice, now));
    const factChanges = group.flatMap(proposal => proposal.factChanges);
    assertFactsUnchanged(client, factChanges);
    targets.push({
      clientId: client?.id ?? null,
      proposalIds: group.flatMap(proposal => proposal.id ?? []),
      factChanges,
      tasks: group.flatMap(proposal => proposal.tasks),
      taskChanges: group.flatMap(proposal => proposal.taskChanges),
    });
  }
  return targets;
}
