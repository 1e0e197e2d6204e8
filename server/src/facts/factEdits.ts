import {
  type CreateFactBody,
  type FactDetail,
  parseFactValue,
} from '@curbnote/common';
import type { UserRow } from '../auth/requireSession';
import { getClient, touchClients } from '../clients/clientQueries';
import type { Transaction } from '../database/connection';
import { getFactDetail } from './factQueries';
import { addFactVersion, markFactDeleted } from './factVersions';

/** Saves a value that the agent typed, as a new fact or as a new version. */
export async function saveManualFact(
  transaction: Transaction,
  user: Pick<UserRow, 'id' | 'currency'>,
  { clientId, key, label, value }: CreateFactBody & { clientId: string },
  now: Date,
): Promise<FactDetail> {
  await getClient(transaction, user.id, clientId);
  const { factId } = await addFactVersion(
    transaction,
    user.id,
    {
      ...parseFactValue(value, { key, label, currency: user.currency }),
      clientId,
      key,
      label,
      changedBy: 'user',
      sourceNoteId: null,
      sourceSpan: null,
      statedAt: now,
    },
    now,
  );
  await touchClients(transaction, user.id, [clientId], now);
  return getFactDetail(transaction, user.id, factId);
}

/** Removes the fact from its client. Its versions stay. */
export async function deleteFact(
  transaction: Transaction,
  userId: string,
  factId: string,
  now: Date,
): Promise<void> {
  const { clientId } = await getFactDetail(transaction, userId, factId);
  await markFactDeleted(transaction, userId, factId, now);
  await touchClients(transaction, userId, [clientId], now);
}
