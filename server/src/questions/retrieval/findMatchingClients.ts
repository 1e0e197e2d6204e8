import { and, eq, isNotNull, isNull, ne, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import {
  clients,
  facts,
  factVersions,
  filings,
  notes,
  tasks,
} from '../../database/schema';
import type { BudgetFilter, ClientSearchPlan } from '../planning/SearchPlan';
import {
  buildSearchQuery,
  matchRange,
  matchQuery,
  rankByQuery,
} from './conditions';

const CURRENT_FACTS = sql`${facts} JOIN ${factVersions}
  ON ${factVersions.userId} = ${facts.userId}
  AND ${factVersions.id} = ${facts.currentVersionId}`;

/** The condition on `filings` joined to `notes` that `plan` sets. */
export function matchFilings({
  terms,
  noteRange,
}: ClientSearchPlan): SQL | undefined {
  return and(
    terms.length > 0
      ? matchQuery(filings.searchVector, buildSearchQuery(terms))
      : undefined,
    noteRange
      ? matchRange(notes.capturedAt, noteRange.from, noteRange.to)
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

/** Selects `client_id` and the `score` of that client's best record. */
function selectRecordScores(userId: string, plan: ClientSearchPlan): SQL {
  const searchQuery = buildSearchQuery(plan.terms);
  // PostgreSQL skips this LEFT JOIN when no condition refers to `notes`.
  const filingScores = sql`
    SELECT ${filings.clientId}, ${rankByQuery(filings.searchVector, searchQuery)} AS score
    FROM ${filings} LEFT JOIN ${notes}
      ON ${notes.userId} = ${filings.userId} AND ${notes.id} = ${filings.noteId}
    WHERE ${and(eq(filings.userId, userId), matchFilings(plan))}`;
  const factScores = sql`
    SELECT ${facts.clientId}, ${rankByQuery(factVersions.searchVector, searchQuery)}
    FROM ${CURRENT_FACTS}
    WHERE ${eq(facts.userId, userId)}
      AND ${matchQuery(factVersions.searchVector, searchQuery)}`;
  const taskScores = sql`
    SELECT ${tasks.clientId}, ${rankByQuery(tasks.searchVector, searchQuery)}
    FROM ${tasks}
    WHERE ${eq(tasks.userId, userId)} AND ${ne(tasks.status, 'deleted')}
      AND ${matchQuery(tasks.searchVector, searchQuery)}`;
  const scores = plan.noteRange
    ? filingScores
    : sql`${filingScores} UNION ALL ${factScores} UNION ALL ${taskScores}`;
  return sql`
    SELECT client_id, max(score) AS score FROM (${scores}) AS scores
    GROUP BY client_id`;
}

/** Returns null when `plan` sets no condition. */
function selectClientScores(
  userId: string,
  plan: ClientSearchPlan,
): SQL | null {
  const budgetScores = plan.budget && selectBudgetScores(userId, plan.budget);
  if (matchFilings(plan) === undefined) {
    return budgetScores;
  }
  const recordScores = selectRecordScores(userId, plan);
  return budgetScores === null
    ? recordScores
    : sql`
      SELECT records.* FROM (${recordScores}) AS records
      JOIN (${budgetScores}) AS budgets USING (client_id)`;
}

/** Returns the best `limit` matches of `plan`, and the count of all of them. */
export async function findMatchingClients(
  executor: QueryExecutor,
  userId: string,
  plan: ClientSearchPlan,
  limit: number,
): Promise<{ clientIds: string[]; totalCount: number }> {
  const clientScores = selectClientScores(userId, plan);
  if (clientScores === null) {
    return { clientIds: [], totalCount: 0 };
  }
  const { rows } = await executor.execute<{
    id: string;
    totalCount: number;
  }>(sql`
    SELECT ${clients.id}, (count(*) OVER ())::int AS "totalCount"
    FROM (${clientScores}) AS matches
    JOIN ${clients} ON ${clients.id} = matches.client_id
    WHERE ${and(eq(clients.userId, userId), isNull(clients.deletedAt))}
    ORDER BY matches.score DESC, ${clients.updatedAt} DESC, ${clients.name}
    LIMIT ${limit}`);
  return {
    clientIds: rows.map(row => row.id),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}
