import { parseAmount } from '@curbnote/common';
import { resolveDueTime } from '../../server/src/filing/dueTime/resolveDueTime';
import type { AmountCase, DueTimeCase } from './caseFiles';
import { type Check, scoreValue } from './Check';

// A phrase that a parser declines is `missing` here. In the product it gets the
// model's estimate and a flag.

export function scoreAmountParser({ phrase, amountCents }: AmountCase): Check {
  const actual = parseAmount(phrase, { currency: 'USD', isHomePrice: false });
  return {
    metric: 'amounts',
    verdict: 'missing',
    ...(actual && scoreValue(actual.amountCents === amountCents, actual)),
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
  const isCorrect = actual?.dueAt?.startsWith(expectedPrefix) ?? false;
  return {
    metric: 'due times',
    verdict: 'missing',
    ...(actual && scoreValue(isCorrect, actual)),
    expected: { phrase, expectedDate, expectedTime },
    actual,
  };
}
