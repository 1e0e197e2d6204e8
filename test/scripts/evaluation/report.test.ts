import {
  groupFlaggedCorrectCases,
  summarizeMetric,
} from '../../../scripts/evaluation/report';

function buildResult(caseId, verdict, reviewReason) {
  return { caseId, checks: [{ metric: 'due times', verdict, reviewReason }] };
}

const RESULTS = [
  buildResult('first', 'correct', 'No time given'),
  buildResult('second', 'correct', 'No time given'),
  buildResult('no flag', 'correct', null),
  buildResult('wrong', 'flagged', 'No time given'),
];

test('a flagged correct value counts as correct and as flagged correct', () => {
  expect(summarizeMetric(RESULTS, 'due times')).toMatchObject({
    correct: 3,
    flaggedCorrectCount: 2,
  });
});

test('flagged correct values are grouped by their reason', () => {
  expect([...groupFlaggedCorrectCases(RESULTS)]).toEqual([
    ['due times: No time given', ['first', 'second']],
  ]);
});
