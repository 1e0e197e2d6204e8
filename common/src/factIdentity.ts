import type { FactKey } from './schemas/facts';
import { normalizeText } from './text';

/** Labels of the keys that hold one current value for a client. */
export const FIXED_FACT_LABELS: Partial<Record<FactKey, string>> = {
  budget: 'Budget',
  timing: 'Timing',
  area: 'Area',
};

/**
 * Returns the string that identifies a fact within one client. `preference`
 * and `other` share a namespace, so one label never gives two facts.
 */
export function getFactIdentity(fact: { key: FactKey; label: string }): string {
  return fact.key in FIXED_FACT_LABELS
    ? fact.key
    : `label:${normalizeText(fact.label)}`;
}
