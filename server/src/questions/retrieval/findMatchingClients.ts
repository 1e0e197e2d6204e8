import { and, eq, isNotNull, isNull, ne, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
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

/** Reduces `scores` to the highest `score` of each `client_id`. */
function selectBestScores(scores: SQL): SQL {
  return sql`
    SELECT client_id, max(score) AS score
    FROM (${scores}) AS scores (client_id, score)
    GROUP BY client_id`;
}

/** Runs `scores`, and returns a query that selects each client's best result. */
async function materializeScores(
  database: Database,
  scores: SQL,
): Promise<SQL> {
  // As text, the arrays go back to PostgreSQL without being parsed here.
  const {
    rows: [arrays],
  } = await database.execute(sql`
    SELECT array_agg(client_id)::text AS ids, array_agg(score)::text AS scores
    FROM (${selectBestScores(scores)}) AS best_scores`);
  return sql`SELECT * FROM unnest(${arrays.ids}::uuid[], ${arrays.scores}::real[])`;
}

/** Selects `client_id` and the `score` of that client's best record. */
async function selectRecordScores(
  database: Database,
  userId: string,
  plan: ClientSearchPlan,
): Promise<SQL> {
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
  if (plan.noteRange) {
    return selectBestScores(filingScores);
  }
  // A common word is in thousands of records, and one query uses only one core.
  const results = await Promise.all(
    [filingScores, factScores, taskScores].map(scores =>
      materializeScores(database, scores),
    ),
  );
  return selectBestScores(sql.join(results, sql` UNION ALL `));
}

/** Returns null when `plan` sets no condition. */
async function selectClientScores(
  database: Database,
  userId: string,
  plan: ClientSearchPlan,
): Promise<SQL | null> {
  const budgetScores = plan.budget && selectBudgetScores(userId, plan.budget);
  if (matchFilings(plan) === undefined) {
    return budgetScores;
  }
  const recordScores = await selectRecordScores(database, userId, plan);
  return budgetScores === null
    ? recordScores
    : sql`
      SELECT records.* FROM (${recordScores}) AS records
      JOIN (${budgetScores}) AS budgets USING (client_id)`;
}

/** Returns the best `limit` matches of `plan`, and the count of all of them. */
export async function findMatchingClients(
  database: Database,
  userId: string,
  plan: ClientSearchPlan,
  limit: number,
): Promise<{ clientIds: string[]; totalCount: number }> {
  const clientScores = await selectClientScores(database, userId, plan);
  if (clientScores === null) {
    return { clientIds: [], totalCount: 0 };
  }
  const { rows } = await database.execute<{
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
