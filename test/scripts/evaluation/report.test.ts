import {
  groupFlaggedRightCases,
  summarizeMetric,
} from '../../../scripts/evaluation/report';

function buildResult(caseId, verdict, reviewReason) {
  return { caseId, checks: [{ metric: 'due times', verdict, reviewReason }] };
}

const RESULTS = [
  buildResult('first', 'right', 'No time given'),
  buildResult('second', 'right', 'No time given'),
  buildResult('no flag', 'right', null),
  buildResult('wrong', 'flagged', 'No time given'),
];

test('a flagged right value counts as right and as flagged right', () => {
  expect(summarizeMetric(RESULTS, 'due times')).toMatchObject({
    right: 3,
    flaggedRightCount: 2,
  });
});

test('flagged right values are grouped by their reason', () => {
  expect([...groupFlaggedRightCases(RESULTS)]).toEqual([
    ['due times: No time given', ['first', 'second']],
  ]);
});
