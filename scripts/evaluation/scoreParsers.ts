import { parseAmount } from '@curbnote/common';
import { resolveDueTime } from '../../server/src/filing/dueTime/resolveDueTime';
import type { AmountCase, DueTimeCase } from './caseFiles';
import { type Check, getVerdict } from './Check';

// A phrase that a parser declines is `missing` here. In the product it gets the
// model's estimate and a flag.

export function scoreAmountParser({ phrase, amountCents }: AmountCase): Check {
  const actual = parseAmount(phrase, { currency: 'USD', isHomePrice: false });
  return {
    metric: 'amounts',
    verdict: actual
      ? getVerdict(actual.amountCents === amountCents, actual.needsReview)
      : 'missing',
    expected: { phrase, amountCents },
    actual,
  };
}

export function scoreDueTimeParser({
  phrase,
  referenceLocal,
  expectedDate,
  expectedTime,
}: DueTimeCase): Check {
  const actual = resolveDueTime(phrase, {
    capturedAt: new Date(`${referenceLocal}Z`),
    timezone: 'UTC',
  });
  const expectedPrefix = `${expectedDate}T${expectedTime ?? ''}`;
  return {
    metric: 'due times',
    verdict: actual
      ? getVerdict(
          actual.dueAt?.startsWith(expectedPrefix) ?? false,
          actual.needsReview,
        )
      : 'missing',
    expected: { phrase, expectedDate, expectedTime },
    actual,
  };
}
