import { and, eq, isNotNull, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import {
  clients,
  facts,
  factVersions,
  filings,
  tasks,
} from '../../database/schema';
import type { BudgetFilter, ClientSearchPlan } from '../planning/SearchPlan';
import { buildSearchQuery, matchRange, matchQuery } from './conditions';

/** More matches have too many records to rank, and are ordered by `updatedAt`. */
const RANKED_CLIENT_MAX_COUNT = 200;

/** `totalCount` includes the matches that `clientIds` leaves out. */
type ClientMatches = { clientIds: string[]; totalCount: number };

const CURRENT_FACTS = sql`${facts} JOIN ${factVersions}
  ON ${factVersions.userId} = ${facts.userId}
  AND ${factVersions.id} = ${facts.currentVersionId}`;

/** The condition on `filings` that `plan` sets. */
export function matchFilings({
  terms,
  noteRange,
}: ClientSearchPlan): SQL | undefined {
  return and(
    terms.length > 0
      ? matchQuery(filings.searchVector, buildSearchQuery(terms))
      : undefined,
    noteRange
      ? matchRange(filings.capturedAt, noteRange.from, noteRange.to)
      : undefined,
  );
}

/** Selects `client_id` and `score` for each budget in the range. */
function selectBudgetScores(userId: string, budget: BudgetFilter): SQL {
  const { amountCents, amountPeriod } = factVersions;
  return sql`
    SELECT ${facts.clientId},
      ${budget.isLowestFirst ? sql`-${amountCents}` : amountCents} AS score
    FROM ${CURRENT_FACTS}
    WHERE ${and(
      eq(facts.userId, userId),
      eq(facts.key, 'budget'),
      isNotNull(amountCents),
      budget.isMonthly ? isNotNull(amountPeriod) : isNull(amountPeriod),
      matchRange(amountCents, budget.minCents, budget.maxCents),
    )}`;
}

/** Each query selects `client_id` and `search_vector` of one table's matches. */
function listRecordQueries(userId: string, plan: ClientSearchPlan): SQL[] {
  const searchQuery = buildSearchQuery(plan.terms);
  const filingQuery = sql`
    SELECT ${filings.clientId}, ${filings.searchVector}
    FROM ${filings}
    WHERE ${and(eq(filings.userId, userId), matchFilings(plan))}`;
  const factQuery = sql`
    SELECT ${facts.clientId}, ${factVersions.searchVector}
    FROM ${CURRENT_FACTS}
    WHERE ${eq(facts.userId, userId)}
      AND ${matchQuery(factVersions.searchVector, searchQuery)}`;
  const taskQuery = sql`
    SELECT ${tasks.clientId}, ${tasks.searchVector}
    FROM ${tasks}
    WHERE ${eq(tasks.userId, userId)} AND ${ne(tasks.status, 'deleted')}
      AND ${matchQuery(tasks.searchVector, searchQuery)}`;
  return plan.noteRange ? [filingQuery] : [filingQuery, factQuery, taskQuery];
}

/** With EXISTS, PostgreSQL would run `query` once for each client. */
function matchClientsOf(query: SQL): SQL {
  return sql`${clients.id} IN (SELECT DISTINCT client_id FROM (${query}) AS matches)`;
}

/** Selects the `score` of the best record of each of `clientIds`. */
function selectRecordScores(
  userId: string,
  plan: ClientSearchPlan,
  clientIds: string[],
): SQL {
  return sql`
    SELECT client_id,
      max(ts_rank(search_vector, ${buildSearchQuery(plan.terms)})) AS score
    FROM (${sql.join(listRecordQueries(userId, plan), sql` UNION ALL `)}) AS records
    WHERE client_id = ANY(${sql.param(clientIds)}::uuid[])
    GROUP BY client_id`;
}

/**
 * Lists the live clients that meet `condition` and are among `scores`: by `score`,
 * then most recently updated first.
 */
async function listClients(
  database: Database,
  userId: string,
  { condition, scores }: { condition?: SQL; scores?: SQL },
  limit: number,
): Promise<ClientMatches> {
  const source = scores
    ? sql`(${scores}) AS scores JOIN ${clients} ON ${clients.id} = scores.client_id`
    : clients;
  const { rows } = await database.execute<{
    id: string;
    totalCount: number;
  }>(sql`
    SELECT ${clients.id}, (count(*) OVER ())::int AS "totalCount"
    FROM ${source}
    WHERE ${and(eq(clients.userId, userId), isNull(clients.deletedAt), condition)}
    ORDER BY ${scores && sql`scores.score DESC,`} ${clients.updatedAt} DESC, ${clients.name}
    LIMIT ${limit}`);
  return {
    clientIds: rows.map(row => row.id),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}

/** Returns the best `limit` matches of `plan`, and the count of all of them. */
export async function findMatchingClients(
  database: Database,
  userId: string,
  plan: ClientSearchPlan,
  limit: number,
): Promise<ClientMatches> {
  const budgetScores = plan.budget && selectBudgetScores(userId, plan.budget);
  if (matchFilings(plan) === undefined) {
    return budgetScores
      ? listClients(database, userId, { scores: budgetScores }, limit)
      : { clientIds: [], totalCount: 0 };
  }
  const condition = and(
    or(...listRecordQueries(userId, plan).map(matchClientsOf)),
    budgetScores ? matchClientsOf(budgetScores) : undefined,
  );
  const { clientIds, totalCount } = await listClients(
    database,
    userId,
    { condition },
    RANKED_CLIENT_MAX_COUNT,
  );
  if (totalCount > RANKED_CLIENT_MAX_COUNT) {
    return { clientIds: clientIds.slice(0, limit), totalCount };
  }
  const scores = selectRecordScores(userId, plan, clientIds);
  return listClients(database, userId, { scores }, limit);
}
