import { buildStoredFact, listFactChanges } from '../support/buildTestProposal';

function appendTiming(currentValue, value) {
  return listFactChanges(
    value,
    { key: 'timing', operation: 'append', value },
    buildStoredFact('timing', currentValue),
  );
}

test('an appended statement follows the current one, and both stay whole', () => {
  expect(
    appendTiming(
      'By June, or July at the latest',
      'Lease ends May 31, no extension',
    ),
  ).toMatchObject([
    {
      value: 'By June, or July at the latest; Lease ends May 31, no extension',
    },
  ]);
});

test('appending a statement that the value holds is no change', () => {
  expect(
    appendTiming('By June; Lease ends in May', 'lease ends in May'),
  ).toEqual([]);
});

test('an appended statement replaces "Undecided"', () => {
  expect(appendTiming('Undecided', 'By June')).toMatchObject([
    { value: 'By June' },
  ]);
});
