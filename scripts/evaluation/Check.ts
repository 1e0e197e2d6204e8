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
  'right',
  'missing',
  'extra',
  'flagged',
  'unflagged',
] as const;
export type Verdict = (typeof VERDICTS)[number];

export type Check = {
  metric: (typeof METRICS)[number];
  verdict: Verdict;
  expected: unknown;
  actual: unknown;
};

export type CaseResult = { caseId: string; checks: Check[] };

export function getVerdict(isRight: boolean, isFlagged: boolean): Verdict {
  if (isRight) {
    return 'right';
  }
  return isFlagged ? 'flagged' : 'unflagged';
}

export function matchesKeywords(text: string, keywords: RegExp[]): boolean {
  return keywords.every(keyword => keyword.test(text));
}
