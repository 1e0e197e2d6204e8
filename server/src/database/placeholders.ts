import { type Column, type Placeholder, type SQL, sql } from 'drizzle-orm';

export const USER_ID = sql.placeholder('userId');
export const CLIENT_IDS = sql.placeholder('clientIds');

/** Maps each of `names` to its placeholder, for the `values` or `set` of a write. */
export function createPlaceholders<Name extends string>(
  ...names: Name[]
): Record<Name, SQL> {
  const entries = names.map(name => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries);
}

/**
 * The subquery hides the array's length from the planner, which otherwise plans
 * a prepared statement again for each execution.
 */
export function selectArray(
  values: Placeholder,
  elementType: 'uuid' | 'text',
): SQL {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(SELECT ${values}::${arrayType})::${arrayType}`;
}

/** Unlike `inArray`, binds one parameter however many `ids` there are. */
export function matchIds(column: Column, ids: string[] | Placeholder): SQL {
  const idArray = Array.isArray(ids)
    ? sql`${sql.param(ids)}::uuid[]`
    : selectArray(ids, 'uuid');
  return sql`${column} = ANY(${idArray})`;
}
