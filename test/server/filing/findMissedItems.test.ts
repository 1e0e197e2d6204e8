import { findMissedItems } from '../../../server/src/filing/findMissedItems';

const CONTEXT = {
  capturedAt: new Date('2027-01-12T15:00:00Z'),
  timezone: 'UTC',
  currency: 'USD',
};

function findMissedTexts(text, coveredSpans = []) {
  return findMissedItems(text, coveredSpans, CONTEXT).map(({ sourceSpan }) =>
    text.slice(sourceSpan.start, sourceSpan.end),
  );
}

test("returns the parsed items in the note's order", () => {
  expect(
    findMissedItems('Friday at 10, offer 800-900k', [], CONTEXT),
  ).toMatchObject([
    { kind: 'due_time', dueAt: '2027-01-15T10:00:00.000Z' },
    { kind: 'amount', value: '800K–900K', amountCents: 90000000 },
  ]);
});

test('leaves out what a source span overlaps', () => {
  expect(
    findMissedTexts('900k, Friday at 10, $5,000 deposit', [
      { start: 0, end: 12 },
    ]),
  ).toEqual(['$5,000']);
});

test.each([
  'next Friday at 10',
  'Friday next week at ten thirty',
  'day after tomorrow at 3',
  'two weeks from Friday at 3',
  'Friday at 3 next week',
  'THURS 4:30',
  'tmrw @ 3p',
  'Jan 20th at noon',
  'March third at 2',
  'the 15th at 7 in the morning',
  '1/20 2pm',
])('finds all of "%s"', dueText => {
  expect(findMissedTexts(`tour ${dueText} with Amy`)).toEqual([dueText]);
});

test.each([
  'call her Friday',
  'call her at 10',
  'on Friday 3 buyers came',
  'toured last Friday at 10',
  'about 850 or 12,500',
])('finds nothing in "%s"', text => {
  expect(findMissedTexts(text)).toEqual([]);
});

test('returns at most twenty items of a kind', () => {
  expect(findMissedTexts('$5k; '.repeat(100))).toHaveLength(20);
});
