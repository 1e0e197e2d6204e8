import { normalizeText } from '@curbnote/common';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

const NUMBER_OR_WORD = /\d+(?:[.,]\d+)*|\p{L}[\p{L}\p{M}]*/gu;

/** PostgreSQL's own parser reads "pool/spa" and "4br" as one token each. */
function splitSearchWords(text: string): string[] {
  return normalizeText(text).match(NUMBER_OR_WORD) ?? [];
}

/** Returns the words of `text` as `convertToSearchVector` expects them. */
export function normalizeSearchText(text: string): string {
  return splitSearchWords(text).join(' ');
}

export function convertToSearchVector(searchText: string | SQLWrapper): SQL {
  return sql`to_tsvector('english', ${searchText})`;
}

/** The full-text vector of `text`, without letter case or accents. */
export function buildSearchVector(text: string): SQL {
  return convertToSearchVector(normalizeSearchText(text));
}

/** Returns a query that needs every word of at least one of `terms`. */
export function formatSearchQuery(terms: string[]): string {
  return terms
    .map(term =>
      splitSearchWords(term)
        .filter(word => word !== 'or')
        .join(' '),
    )
    .filter(term => term !== '')
    .join(' or ');
}

/** `queryText` is a result of `formatSearchQuery`, or a placeholder for one. */
export function convertToSearchQuery(queryText: string | SQLWrapper): SQL {
  return sql`websearch_to_tsquery('english', ${queryText})`;
}
