import type { ReviewFlag } from '@curbnote/common';

export const METRICS = [
  'clients',
  'amounts',
  'due times',
  'other facts',
  'answers',
] as const;

/**
 * `flagged` and `unflagged` are wrong values, with and without a review flag.
 * `missing` is an expected item that was not proposed, and `extra` the reverse.
 */
export const VERDICTS = [
  'correct',
  'missing',
  'extra',
  'flagged',
  'unflagged',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export type Check = {
  metric: (typeof METRICS)[number];
  verdict: Verdict;
  /** The reason with which the actual value is flagged, correct or wrong. */
  reviewReason?: string | null;
  expected: unknown;
  actual: unknown;
};

export type CaseResult = { caseId: string; checks: Check[] };

export function scoreValue(
  isCorrect: boolean,
  { needsReview, reviewReason }: ReviewFlag,
): Pick<Check, 'verdict' | 'reviewReason'> {
  const wrongVerdict = needsReview ? 'flagged' : 'unflagged';
  return { verdict: isCorrect ? 'correct' : wrongVerdict, reviewReason };
}

export function matchesKeywords(text: string, keywords: RegExp[]): boolean {
  return keywords.every(keyword => keyword.test(text));
}
