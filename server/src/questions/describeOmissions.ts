import type { AnswerContext } from './buildContext';
import type { CheckedClaim } from './claims/CheckedClaim';
import type { Evidence, EvidenceRecord, MatchList } from './retrieval/Evidence';

function formatMoreCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} more ${noun}${count === 1 ? '' : 's'}`;
}

function countClients(clientIds: (string | null | undefined)[]): number {
  return new Set(clientIds.filter(Boolean)).size;
}

/**
 * Counts the matches that need no mention: those that a claim cites, and those
 * that the model read and rejected. It cannot reject an exact match.
 */
function countResolvedMatches(
  { unit, isExact, hasSingleAnswer }: MatchList,
  { recordsByEntryId, clientIdsByEntryId }: AnswerContext,
  claims: CheckedClaim[],
  excludedIds: string[],
): number {
  const rejectedIds = isExact ? [] : excludedIds;
  const records: EvidenceRecord[] = hasSingleAnswer
    ? [...recordsByEntryId.values()]
    : [
        ...claims.flatMap(claim => claim.records),
        ...rejectedIds.flatMap(id => recordsByEntryId.get(id) ?? []),
      ];
  return unit === 'task'
    ? new Set(records).size
    : countClients([
        ...records.map(record => record.clientId),
        ...rejectedIds.map(id => clientIdsByEntryId.get(id)),
      ]);
}

function describeUnreadRecords(
  unreadClientCount: number,
  recordCount: number,
  context: AnswerContext,
): string | undefined {
  if (unreadClientCount > 0) {
    return `I didn't check ${formatMoreCount(unreadClientCount, 'client')} with that name.`;
  }
  const unreadCount = recordCount - context.recordsByEntryId.size;
  return unreadCount > 0
    ? `I used the most relevant records and didn't check ${unreadCount.toLocaleString('en-US')} more.`
    : undefined;
}

/** Returns the sentence that says what `claims` leave out, if anything. */
export function describeOmissions(
  coverage: Evidence['coverage'],
  context: AnswerContext,
  claims: CheckedClaim[],
  excludedIds: string[],
): string | undefined {
  if (coverage.unit === 'record') {
    return describeUnreadRecords(
      coverage.unreadClientCount,
      coverage.totalCount,
      context,
    );
  }
  const { unit, totalCount, isExact, hasSingleAnswer } = coverage;
  const omittedCount =
    totalCount - countResolvedMatches(coverage, context, claims, excludedIds);
  // Exact matches are sorted, so "the highest" or "the next" was among the first.
  if (omittedCount <= 0 || (isExact && hasSingleAnswer)) {
    return undefined;
  }
  const exactVerb = omittedCount === 1 ? 'also matches' : 'also match';
  return `${formatMoreCount(omittedCount, unit)} ${isExact ? exactVerb : 'may also match'}.`;
}
