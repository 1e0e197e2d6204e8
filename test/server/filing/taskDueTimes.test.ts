import { buildExtractedTask } from '../../support/noteHelpers';
import { buildTestProposal } from '../support/buildTestProposal';

const FRIDAY_AT_10 = '2027-01-15T18:00:00.000Z';

function proposeTasks(text, ...extractedTasks) {
  const tasks = extractedTasks.map(task =>
    buildExtractedTask({ sourceText: text, ...task }),
  );
  return buildTestProposal(text, { tasks }).proposal.tasks;
}

test.each([
  'call her Friday at 10',
  'call her FRIDAY  at 10, no rush',
  'showing Friday at 10 at 12 Oak Street',
  'saw her Monday, will call Friday at 10 about the offer',
  'showing Friday at 10 - 12 Oak St',
  'showing Friday at 10 Mountain View condo',
  'call her Friday at 10, make it quick',
  'call her Friday at 10\nTomorrow send comps',
  'call April Friday at 10',
  'call her Friday Friday at 10',
  'call her at 10 on Friday',
  'Friday I will call her at 10',
  'call her Friday at 10, not Thursday at 2',
  'moved from Thursday at 2 to Friday at 10',
  'she moves next month so call her Friday at 10',
])('"%s" is due on Friday with no flag', text => {
  const task = { dueText: 'Friday at 10', estimatedDue: '2027-01-15T10:00' };

  expect(proposeTasks(text, task)).toMatchObject([
    { dueAt: FRIDAY_AT_10, reviewReason: null },
  ]);
});

test.each([
  ['call Friday at 10', { dueText: 'Thursday at 10' }],
  ['call Friday at 10:30', { dueText: 'Friday at 10' }],
  ['call next Friday at 10', { dueText: 'Friday at 10' }],
  ['call a week from Friday at 10', { dueText: 'Friday at 10' }],
  ['call the day after tomorrow at 3', { dueText: 'tomorrow at 3' }],
  ['call Friday at 10pm', { dueText: 'Friday at 10' }],
  ['call Friday at 9 in the evening', { dueText: 'Friday at 9' }],
  ['call Friday at 10 next week', { dueText: 'Friday at 10' }],
  ['next week I will call her Friday at 10', { dueText: 'Friday at 10' }],
  ['call Friday at 10 Eastern', { dueText: 'Friday at 10' }],
  ['call Friday at 10, no wait, 11', { dueText: 'Friday at 10' }],
  ['moved from Friday at 10 to Monday at 2', { dueText: 'Friday at 10' }],
  ['tomorrow I need to call her at 5', { dueText: 'at 5' }],
  ['call Sat at 4', { dueText: 'at 4' }],
  ['call nxt fri at 10', { dueText: 'fri at 10' }],
  ['call Friday at 10, Jan 22', { dueText: 'Friday at 10' }],
  ['call Friday at 10 in two weeks', { dueText: 'Friday at 10' }],
  ['call Feb. 15th at 4', { dueText: '15th at 4' }],
  ['call Friday at ten-thirty', { dueText: 'Friday at ten' }],
  ['call Friday at 9p', { dueText: 'Friday at 9' }],
  ['call Friday at 10 or 11', { dueText: 'Friday at 10' }],
  ['call Friday at 10 her time', { dueText: 'Friday at 10' }],
  ['call in an hour and a half', { dueText: 'in an hour' }],
  ['open house 1-4pm Sunday', { dueText: '4pm Sunday' }],
  ['call Thursday at 2 sorry Friday', { dueText: 'Thursday at 2' }],
  ["she can't do Thursday at 2", { dueText: 'Thursday at 2' }],
  ['met Monday at 2, call Friday at 10', { dueText: 'Monday at 2' }],
  ['met Monday, call Friday at 10', { dueText: 'Monday at 10' }],
  ['call Friday at 10', { dueText: null }],
  ['call in 3 days', { dueText: null }],
  ['call by EOD', { dueText: null }],
  ['call her', { estimatedDue: '2027-01-15T10:00' }],
  [
    'call Friday at 10',
    { dueText: 'Friday at 10', estimatedDue: '2027-01-22T10:00' },
  ],
  ['she wants a pool', { sourceText: 'call her' }],
])('"%s" misread as %j is flagged', (text, task) => {
  expect(proposeTasks(text, task)).toMatchObject([{ needsReview: true }]);
});

test.each(['met her today, call at 5', 'call at 5 to confirm Saturday'])(
  '"%s" is due today with no flag',
  text => {
    expect(proposeTasks(text, { dueText: 'at 5' })).toMatchObject([
      { dueAt: '2027-01-13T01:00:00.000Z', reviewReason: null },
    ]);
  },
);

test('adjacent due phrases of two tasks do not flag each other', () => {
  const tasks = proposeTasks(
    'call her Friday at 10 tomorrow at 3 send comps',
    { dueText: 'Friday at 10' },
    { title: 'Send comps', dueText: 'tomorrow at 3' },
  );

  expect(tasks).toMatchObject([{ needsReview: false }, { needsReview: false }]);
});
