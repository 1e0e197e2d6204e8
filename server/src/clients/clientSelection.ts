import type { Fact } from '@curbnote/common';
import {
  and,
  type Column,
  eq,
  isNull,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import {
  clientAliases,
  clients,
  facts,
  factVersions,
} from '../database/schema';

export const NAME_ORDER = [sql`lower(${clients.name})`, clients.id];

export function isLiveClientOf(userId: string | Placeholder): SQL | undefined {
  return and(eq(clients.userId, userId), isNull(clients.deletedAt));
}

/** Formats a timestamp column as `Date.toISOString` does. */
function formatInstant(column: Column): SQL<string> {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const ALIASES_QUERY = sql`
  SELECT ${clientAliases.name}
  FROM ${clientAliases}
  WHERE ${clientAliases.userId} = ${clients.userId}
    AND ${clientAliases.clientId} = ${clients.id}
  ORDER BY ${clientAliases.name}`;

const CURRENT_FACTS_QUERY = sql`
  SELECT json_build_object(
    'id', ${facts.id},
    'key', ${facts.key},
    'label', ${facts.label},
    'currentVersionId', ${factVersions.id},
    'value', ${factVersions.value},
    'amountCents', ${factVersions.amountCents},
    'currency', ${factVersions.currency},
    'amountPeriod', ${factVersions.amountPeriod},
    'updatedAt', ${formatInstant(factVersions.statedAt)}
  )
  FROM ${facts}
  JOIN ${factVersions}
    ON ${factVersions.userId} = ${facts.userId}
    AND ${factVersions.id} = ${facts.currentVersionId}
  WHERE ${facts.userId} = ${clients.userId}
    AND ${facts.clientId} = ${clients.id}
  ORDER BY ${facts.key}, ${facts.identity}`;

/** A whole `Client` in one row, so that a read takes one round trip. */
export const CLIENT_SELECTION = {
  id: clients.id,
  name: clients.name,
  aliases: sql<string[]>`to_json(ARRAY(${ALIASES_QUERY}))`,
  createdAt: formatInstant(clients.createdAt),
  updatedAt: formatInstant(clients.updatedAt),
  facts: sql<Fact[]>`to_json(ARRAY(${CURRENT_FACTS_QUERY}))`,
};
