import fc from 'fast-check';
import { splitTranscript } from '../../../src/store/outbox/splitTranscript';

test('leaves a transcript of exactly 5,000 characters whole', () => {
  const transcript = `Hello. ${'a'.repeat(4993)}`;

  expect(splitTranscript(transcript)).toEqual([transcript]);
});

test.each([
  'Her budget is 1.4 million',
  'Call Mrs. Henderson',
  'Meet at 10 a.m. on Friday',
])('does not split inside "%s"', phrase => {
  const firstSentence = `${'word '.repeat(990)}end.`;
  const secondSentence = `${phrase} ${'and more '.repeat(10)}end.`;

  expect(splitTranscript(`${firstSentence} ${secondSentence}`)).toEqual([
    firstSentence,
    secondSentence,
  ]);
});

test('splits between words when there is no punctuation', () => {
  const transcript = 'budget '.repeat(1000).trim();

  expect(splitTranscript(transcript).join(' ')).toBe(transcript);
});

test('does not split a surrogate pair', () => {
  expect(splitTranscript(`${'a'.repeat(4999)}🏠`)).toEqual([
    'a'.repeat(4999),
    '🏠',
  ]);
});

test('drops only whitespace, and every part fits a note', () => {
  const runArbitrary = fc
    .tuple(
      fc.constantFrom('a', 'word ', 'End. ', '。', '\n', ' ', '🏠'),
      fc.nat(3000),
    )
    .map(([text, count]) => text.repeat(count));

  fc.assert(
    fc.property(fc.array(runArbitrary), runs => {
      const parts = splitTranscript(runs.join(''));

      expect(parts.join('').replace(/\s/g, '')).toBe(
        runs.join('').replace(/\s/g, ''),
      );
      expect(parts.filter(part => part === '' || part.length > 5000)).toEqual(
        [],
      );
    }),
    { seed: 1 },
  );
});
