import type { FactKey } from '@curbnote/common';

export const EMPTY_LIST_VALUE = 'Undecided';
export const CONJUNCTION = /\s+(?:and|or|&)\s+|\s*\/\s*/i;
const LIST_SEPARATOR = /\s*(?:,(?!\d)|;)\s*(?:(?:and|or)\s+)?/i;

export function splitList(value: string): string[] {
  return value
    .split(LIST_SEPARATOR)
    .filter(item => item !== '' && item !== EMPTY_LIST_VALUE);
}

/** Splits an area into its place names, and any other value into its statements. */
export function splitFactValue(key: FactKey, value: string): string[] {
  const items = splitList(value);
  return key === 'area'
    ? items.flatMap(item => item.split(CONJUNCTION))
    : items;
}
