import { normalizeText } from '@curbnote/common';
import { type SQL, sql } from 'drizzle-orm';

/** The full-text vector of `text`, without letter case or accents. */
export function buildSearchVector(text: string): SQL {
  return sql`to_tsvector('english', ${normalizeText(text)})`;
}
