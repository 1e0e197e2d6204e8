import { replaceUnstorableCharacters } from '@curbnote/common';
import type { ClaimReply } from '../../ai/questions/QuestionAnswerer';
import type { AnswerContext } from '../buildContext';
import { includesPhrase } from '../findPhrase';
import type { ClientsById } from '../Question';
import { type EvidenceRecord, getRecordText } from '../retrieval/Evidence';
import type { CheckedClaim } from './CheckedClaim';
import { hasSupportedAmounts } from './hasSupportedAmounts';

/** Returns those of `clientNames` that `text` has in full. */
function findClientNames(text: string, clientNames: string[]): string[] {
  return clientNames.filter(
    name => text.includes(name) && includesPhrase(text, name),
  );
}

/**
 * Keeps the claims that their cited records support. An id that the model was
 * not given, or a record of another client than the claim names, is no citation.
 */
export function checkClaims(
  claims: ClaimReply[],
  context: AnswerContext,
  clientsById: ClientsById,
): CheckedClaim[] {
  const clientNames = context.request.clients.flatMap(({ name }) => name ?? []);
  const isAboutClient = (record: EvidenceRecord, name: string): boolean =>
    clientsById.get(record.clientId)?.name === name ||
    includesPhrase(getRecordText(record), name);

  return claims.flatMap(reply => {
    const text = replaceUnstorableCharacters(reply.text).trim();
    const names = findClientNames(text, clientNames);
    const records = [...new Set(reply.recordIds)]
      .flatMap(entryId => context.recordsByEntryId.get(entryId) ?? [])
      .filter(
        record =>
          names.length === 0 || names.some(name => isAboutClient(record, name)),
      );
    const claim = { text, records };
    const isSupported =
      text !== '' &&
      records.length > 0 &&
      hasSupportedAmounts(claim, context, names);
    return isSupported ? [claim] : [];
  });
}
