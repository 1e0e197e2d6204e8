import {
  type ClientMatch,
  FIXED_FACT_LABELS,
  normalizeName,
  type Proposal,
} from '@curbnote/common';
import { formatLocalTime } from '../../server/src/filing/dueTime/localTime';
import type { ExpectedFact, ExpectedProposal, ExpectedTask } from './caseFiles';
import { type Check, matchesKeywords, scoreValue } from './Check';
import { pairItems } from './pairItems';

type ProposedFact = Proposal['factChanges'][number];
type ProposedTask = Proposal['tasks'][number];

function isCorrectClient(
  expected: ExpectedProposal,
  actual: ClientMatch,
): boolean {
  const [expectedName, actualName] = [expected, actual].map(({ name }) =>
    normalizeName(name ?? '').join(' '),
  );
  return expected.status === actual.status && expectedName === actualName;
}

/** A client that is preselected for a proposal that nobody expected is wrong. */
function scoreClient(expected?: ExpectedProposal, actual?: ClientMatch): Check {
  const check = {
    metric: 'clients' as const,
    expected: expected && `${expected.status} ${expected.name}`,
    actual,
  };
  if (!actual) {
    return { ...check, verdict: 'missing' };
  }
  if (!expected && actual.status !== 'matched') {
    return { ...check, verdict: 'extra' };
  }
  const isCorrect = expected !== undefined && isCorrectClient(expected, actual);
  return { ...check, ...scoreValue(isCorrect, actual) };
}

function hasFactKeywords(
  expected: ExpectedFact,
  actual: ProposedFact,
): boolean {
  return matchesKeywords(`${actual.label} ${actual.value}`, expected.keywords);
}

/** `preference` and `other` count as one key, and pair by keywords or amount. */
function getFactSimilarity(
  expected: ExpectedFact,
  actual: ProposedFact,
): number {
  if (expected.key in FIXED_FACT_LABELS || actual.key in FIXED_FACT_LABELS) {
    return Number(expected.key === actual.key);
  }
  return (
    Number(hasFactKeywords(expected, actual)) +
    Number(expected.amountCents === actual.amountCents)
  );
}

/** An unexpected budget is a wrong amount. Other unexpected facts are not scored. */
function scoreFact(expected?: ExpectedFact, actual?: ProposedFact): Check[] {
  if (!expected && actual?.key !== 'budget') {
    return [];
  }
  const metric =
    expected && expected.amountCents === undefined ? 'other facts' : 'amounts';
  if (!actual) {
    return [{ metric, verdict: 'missing', expected, actual }];
  }
  const isCorrect =
    expected !== undefined &&
    hasFactKeywords(expected, actual) &&
    (metric === 'other facts' || expected.amountCents === actual.amountCents);
  return [{ metric, ...scoreValue(isCorrect, actual), expected, actual }];
}

function isCorrectDueTime(
  expected: ExpectedTask,
  actual: ProposedTask,
  timezone: string,
): boolean {
  const dueLocal = actual.dueAt && formatLocalTime(actual.dueAt, timezone);
  return dueLocal === expected.dueLocal;
}

function scoreTasks(
  expectedTasks: ExpectedTask[],
  tasks: ProposedTask[],
  timezone: string,
): Check[] {
  const pairs = pairItems(expectedTasks, tasks, (expected, actual) =>
    matchesKeywords(actual.title, expected.keywords)
      ? 1 + Number(isCorrectDueTime(expected, actual, timezone))
      : 0,
  );
  return pairs.map(({ expected, actual }) => {
    const check = { metric: 'due times' as const, expected, actual };
    if (!expected || !actual) {
      return { ...check, verdict: actual ? 'extra' : 'missing' };
    }
    return {
      ...check,
      ...scoreValue(isCorrectDueTime(expected, actual, timezone), actual),
    };
  });
}

function scoreProposal(
  expected: ExpectedProposal | undefined,
  actual: Proposal | undefined,
  timezone: string,
): Check[] {
  const factPairs = pairItems(
    expected?.facts ?? [],
    actual?.factChanges ?? [],
    getFactSimilarity,
  );
  return [
    scoreClient(expected, actual?.clientMatch),
    ...factPairs.flatMap(pair => scoreFact(pair.expected, pair.actual)),
    ...scoreTasks(expected?.tasks ?? [], actual?.tasks ?? [], timezone),
  ];
}

/** Returns one check for each expected or proposed client, fact and task. */
export function scoreProposals(
  expectedProposals: ExpectedProposal[],
  proposals: Proposal[],
  timezone: string,
): Check[] {
  // The client decides first, so that an item under the wrong client is wrong.
  const pairs = pairItems(expectedProposals, proposals, (expected, actual) => {
    const checks = scoreProposal(expected, actual, timezone);
    const accuracy =
      checks.filter(({ verdict }) => verdict === 'correct').length /
      checks.length;
    return 1 + Number(isCorrectClient(expected, actual.clientMatch)) + accuracy;
  });
  return pairs.flatMap(({ expected, actual }) =>
    scoreProposal(expected, actual, timezone),
  );
}
