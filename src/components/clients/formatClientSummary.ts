import type { Client, FactKey } from '@curbnote/common';

const SUMMARY_KEYS: FactKey[] = ['budget', 'area'];

/** "1.4M · Oakdale": the values that distinguish clients of the same name. */
export function formatClientSummary({ facts }: Client): string {
  return SUMMARY_KEYS.flatMap(
    key => facts.find(fact => fact.key === key)?.value ?? [],
  ).join(' · ');
}
