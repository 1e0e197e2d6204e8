import { inspect } from 'node:util';
import {
  type CaseResult,
  type Check,
  METRICS,
  type Verdict,
  VERDICTS,
} from './Check';

type MetricSummary = Record<Verdict, number> & {
  /** The right checks over the checks that are not `extra`. */
  rightShare: number;
  /** The right values that the agent is nevertheless asked to check. */
  flaggedRightCount: number;
};

function isFlaggedRight({ verdict, reviewReason }: Check): boolean {
  return verdict === 'right' && Boolean(reviewReason);
}

export function summarizeMetric(
  results: CaseResult[],
  metric: Check['metric'],
): MetricSummary {
  const checks = results
    .flatMap(result => result.checks)
    .filter(check => check.metric === metric);
  const counts = Object.fromEntries(
    VERDICTS.map(verdict => [
      verdict,
      checks.filter(check => check.verdict === verdict).length,
    ]),
  ) as Record<Verdict, number>;
  return {
    ...counts,
    rightShare: counts.right / (checks.length - counts.extra),
    flaggedRightCount: checks.filter(isFlaggedRight).length,
  };
}

export function countFullyRightCases(results: CaseResult[]): number {
  return results.filter(({ checks }) =>
    checks.every(({ verdict }) => verdict === 'right'),
  ).length;
}

/** Maps each review reason that a right value has to the ids of its cases. */
export function groupFlaggedRightCases(
  results: CaseResult[],
): Map<string, string[]> {
  const caseIdsByReason = new Map<string, string[]>();
  for (const { caseId, checks } of results) {
    for (const { metric, reviewReason } of checks.filter(isFlaggedRight)) {
      const reason = `${metric}: ${reviewReason}`;
      caseIdsByReason.set(reason, [
        ...(caseIdsByReason.get(reason) ?? []),
        caseId,
      ]);
    }
  }
  return caseIdsByReason;
}

function formatValue(value: unknown): string {
  return inspect(value, { breakLength: Infinity, compact: true });
}

export function printReport(title: string, results: CaseResult[]): void {
  console.log(
    `\n${title}: ${countFullyRightCases(results)} of ${results.length} cases fully right`,
  );
  const rows = METRICS.flatMap(metric => {
    const { rightShare, flaggedRightCount, flagged, unflagged, ...counts } =
      summarizeMetric(results, metric);
    const row = {
      'right %': Number((100 * rightShare).toFixed(1)),
      ...counts,
      'right, flagged': flaggedRightCount,
      'wrong, flagged': flagged,
      'WRONG, NO FLAG': unflagged,
    };
    return Number.isNaN(rightShare) ? [] : [[metric, row]];
  });
  console.table(Object.fromEntries(rows));

  for (const [reason, caseIds] of groupFlaggedRightCases(results)) {
    console.log(`right, flagged ${reason} (${caseIds.join(', ')})`);
  }
  for (const { caseId, checks } of results) {
    for (const { metric, verdict, expected, actual } of checks) {
      if (verdict !== 'right') {
        console.log(`${caseId}, ${metric}: ${verdict}`);
        console.log(
          `  expected ${formatValue(expected)}\n  actual   ${formatValue(actual)}`,
        );
      }
    }
  }
}
