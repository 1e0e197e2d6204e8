import { inspect } from 'node:util';
import {
  type CaseResult,
  type Check,
  METRICS,
  type Verdict,
  VERDICTS,
} from './Check';

/** `rightShare` is the right checks over the checks that are not `extra`. */
type MetricSummary = Record<Verdict, number> & { rightShare: number };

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
  };
}

export function countFullyRightCases(results: CaseResult[]): number {
  return results.filter(({ checks }) =>
    checks.every(({ verdict }) => verdict === 'right'),
  ).length;
}

function formatValue(value: unknown): string {
  return inspect(value, { breakLength: Infinity, compact: true });
}

export function printReport(title: string, results: CaseResult[]): void {
  console.log(
    `\n${title}: ${countFullyRightCases(results)} of ${results.length} cases fully right`,
  );
  const rows = METRICS.flatMap(metric => {
    const { rightShare, flagged, unflagged, ...counts } = summarizeMetric(
      results,
      metric,
    );
    const row = {
      'right %': Number((100 * rightShare).toFixed(1)),
      ...counts,
      'wrong, flagged': flagged,
      'WRONG, NO FLAG': unflagged,
    };
    return Number.isNaN(rightShare) ? [] : [[metric, row]];
  });
  console.table(Object.fromEntries(rows));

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
