import { normalizeText } from '@curbnote/common';
import type { QueryExecutor } from '../../database/connection';
import { splitFactValue } from '../../facts/valueItems';
import { includesPhrase } from '../findPhrase';
import { findQuantities, includesQuantity } from '../findQuantities';
import type { EvidenceRecord, FactRecord } from '../retrieval/Evidence';
import type { CheckedClaim } from './CheckedClaim';
import { type HistoryVersion, listFactHistories } from './listFactHistories';

const WORD = /[\p{L}\p{N}]+/gu;

/** Compares the amounts of an `item` that has any, and otherwise most of its words. */
function statesItem(text: string, item: string): boolean {
  const quantities = findQuantities(item);
  if (quantities.length > 0) {
    const statedQuantities = findQuantities(text);
    return quantities.every(quantity =>
      includesQuantity(statedQuantities, quantity),
    );
  }
  const words = item.match(WORD) ?? [];
  const statedWords = words.filter(word => includesPhrase(text, word));
  return statedWords.length > words.length / 2;
}

/** Returns the whole note when `sourceSpan` is null. */
function getSourceText({ note, sourceSpan }: HistoryVersion): string {
  return note?.text.slice(sourceSpan?.start, sourceSpan?.end) ?? '';
}

/** Returns the version `fact` and the predecessors that it kept `item` from, newest first. */
function listVersionsWithItem(
  fact: FactRecord,
  item: string,
  histories: HistoryVersion[],
): HistoryVersion[] {
  const history = histories.filter(version => version.factId === fact.factId);
  const startIndex = history.findIndex(({ id }) => id === fact.versionId);
  const versions: HistoryVersion[] = [];
  // The version is missing if the fact was deleted during the model call.
  for (const version of startIndex === -1 ? [] : history.slice(startIndex)) {
    const items = splitFactValue(fact.key, version.value).map(normalizeText);
    if (items.includes(normalizeText(item))) {
      versions.push(version);
    } else if (version.revertedAt === null) {
      break;
    }
  }
  return versions;
}

/** Returns a copy of `fact` for each source of `item`. */
function traceItem(
  fact: FactRecord,
  item: string,
  histories: HistoryVersion[],
): FactRecord[] {
  const versions = listVersionsWithItem(fact, item, histories);
  const statingVersion = versions.find(version =>
    statesItem(getSourceText(version), item),
  );
  const origin = statingVersion ?? versions.at(-1);
  if (!origin) {
    return [fact];
  }
  const { note, sourceSpan, statedAt } = origin;
  const sources: FactRecord['source'][] = [];
  if (note) {
    sources.push({ type: 'note', id: note.id, sourceSpan });
  }
  // After "up 100K", only the history shows the resulting amount.
  const isCalculated = !statingVersion && findQuantities(item).length > 0;
  if (!note || isCalculated) {
    sources.push({ type: 'fact', id: fact.factId, sourceSpan: null });
  }
  return sources.map(source => ({ ...fact, source, statedAt }));
}

/** Traces the items that `claimText` states, or all of them for a paraphrase. */
function traceFact(
  fact: FactRecord,
  claimText: string,
  histories: HistoryVersion[],
): FactRecord[] {
  const items = splitFactValue(fact.key, fact.value);
  if (items.length === 0) {
    return [fact];
  }
  const statedItems =
    items.length === 1
      ? items
      : items.filter(item => statesItem(claimText, item));
  return (statedItems.length > 0 ? statedItems : items).flatMap(item =>
    traceItem(fact, item, histories),
  );
}

function isFactFromNote(record: EvidenceRecord): record is FactRecord {
  return record.kind === 'fact' && record.source.type === 'note';
}

function traceRecord(
  record: EvidenceRecord,
  claimText: string,
  histories: HistoryVersion[],
): EvidenceRecord[] {
  if (record.kind === 'task' && record.titleStatement) {
    return [{ ...record, ...record.titleStatement }, record];
  }
  return isFactFromNote(record)
    ? traceFact(record, claimText, histories)
    : [record];
}

/**
 * A note that changes part of a fact or task does not state the rest of it. In
 * the result, a cited record appears once for each source of what its claim says.
 */
export async function traceSources(
  executor: QueryExecutor,
  userId: string,
  claims: CheckedClaim[],
): Promise<CheckedClaim[]> {
  const factIds = claims
    .flatMap(claim => claim.records.filter(isFactFromNote))
    .map(fact => fact.factId);
  const histories = await listFactHistories(executor, userId, factIds);
  return claims.map(({ text, records }) => ({
    text,
    records: records.flatMap(record => traceRecord(record, text, histories)),
  }));
}
