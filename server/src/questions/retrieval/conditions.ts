import { and, type Column, gte, lte, type SQL, sql } from 'drizzle-orm';
import { buildSearchQuery } from '../../database/searchVector';

export function matchTerms(vector: Column, terms: string[]): SQL<boolean> {
  return sql`(${vector} @@ ${buildSearchQuery(terms)})`;
}

export function rankByTerms(vector: Column, terms: string[]): SQL<number> {
  return sql`ts_rank(${vector}, ${buildSearchQuery(terms)})`;
}

/** Both bounds are inclusive, and null is unbounded. */
export function matchRange<Bound>(
  column: Column,
  lowerBound: Bound | null,
  upperBound: Bound | null,
): SQL | undefined {
  return and(
    lowerBound === null ? undefined : gte(column, lowerBound),
    upperBound === null ? undefined : lte(column, upperBound),
  );
}

/** Unlike `inArray`, binds one parameter however many `ids` there are. */
export function matchIds(column: Column, ids: string[]): SQL {
  return sql`${column} = ANY(${sql.param(ids)}::uuid[])`;
}
