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

/** Unlike `inArray`, binds one parameter however many `ids` there are. */
export function matchIds(column: Column, ids: string[] | Placeholder): SQL {
  return sql`${column} = ANY(${sql.param(ids)}::uuid[])`;
}
