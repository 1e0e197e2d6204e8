import { inspect } from 'node:util';
import {
  type CaseResult,
  type Check,
  METRICS,
  type Verdict,
  VERDICTS,
} from './Check';

type MetricSummary = Record<Verdict, number> & {
  /** The correct checks over the checks that are not `extra`. */
  accuracy: number;
  /** The correct values that the agent is nevertheless asked to check. */
  flaggedCorrectCount: number;
};

function isFlaggedCorrect({ verdict, reviewReason }: Check): boolean {
  return verdict === 'correct' && Boolean(reviewReason);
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
    accuracy: counts.correct / (checks.length - counts.extra),
    flaggedCorrectCount: checks.filter(isFlaggedCorrect).length,
  };
}

export function countFullyCorrectCases(results: CaseResult[]): number {
  return results.filter(({ checks }) =>
    checks.every(({ verdict }) => verdict === 'correct'),
  ).length;
}

/** Maps each review reason that a correct value has to the ids of its cases. */
export function groupFlaggedCorrectCases(
  results: CaseResult[],
): Map<string, string[]> {
  const caseIdsByReason = new Map<string, string[]>();
  for (const { caseId, checks } of results) {
    for (const { metric, reviewReason } of checks.filter(isFlaggedCorrect)) {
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
    `\n${title}: ${countFullyCorrectCases(results)} of ${results.length} cases fully correct`,
  );
  const rows = METRICS.flatMap(metric => {
    const { accuracy, flaggedCorrectCount, flagged, unflagged, ...counts } =
      summarizeMetric(results, metric);
    const row = {
      'accuracy %': Number((100 * accuracy).toFixed(1)),
      ...counts,
      'correct, flagged': flaggedCorrectCount,
      'wrong, flagged': flagged,
      'WRONG, NO FLAG': unflagged,
    };
    return Number.isNaN(accuracy) ? [] : [[metric, row]];
  });
  console.table(Object.fromEntries(rows));

  for (const [reason, caseIds] of groupFlaggedCorrectCases(results)) {
    console.log(`correct, flagged ${reason} (${caseIds.join(', ')})`);
  }
  for (const { caseId, checks } of results) {
    for (const { metric, verdict, expected, actual } of checks) {
      if (verdict !== 'correct') {
        console.log(`${caseId}, ${metric}: ${verdict}`);
        console.log(
          `  expected ${formatValue(expected)}\n  actual   ${formatValue(actual)}`,
        );
      }
    }
  }
}
