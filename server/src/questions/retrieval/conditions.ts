import { and, type Column, gte, lte, type SQL, sql } from 'drizzle-orm';
import {
  convertToSearchQuery,
  formatSearchQuery,
} from '../../database/searchVector';

/** The placeholder values of a record query. */
export type RecordQueryValues = {
  userId: string;
  /** Required where the query has `CLIENT_IDS`. */
  clientIds?: string[];
  /** Required where the query has the placeholder `noteIds`. */
  noteIds?: string[];
  /** A result of `formatSearchQuery`. */
  searchQuery: string;
};

/** The placeholder `searchQuery`. The subquery parses it once, not for each row. */
export const SEARCH_QUERY = sql`(SELECT ${convertToSearchQuery(sql.placeholder('searchQuery'))})`;

/** PostgreSQL keeps no plan for this name, so each use can have other SQL. */
export const UNNAMED_STATEMENT = '';

/** Unlike `SEARCH_QUERY`, lets the planner estimate how many rows match. */
export function buildSearchQuery(terms: string[]): SQL {
  return convertToSearchQuery(formatSearchQuery(terms));
}

export function matchQuery(vector: Column, searchQuery: SQL): SQL<boolean> {
  return sql`(${vector} @@ ${searchQuery})`;
}

export function rankByQuery(vector: Column, searchQuery: SQL): SQL<number> {
  return sql`ts_rank(${vector}, ${searchQuery})`;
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
