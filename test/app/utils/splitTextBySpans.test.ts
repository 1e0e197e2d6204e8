import { splitTextBySpans } from '../../../src/utils/splitTextBySpans';

test('marks the spans in text order', () => {
  const spans = [
    { start: 8, end: 14 },
    { start: 0, end: 4 },
  ];

  expect(splitTextBySpans('1.4M by Friday', spans)).toEqual([
    { text: '1.4M', isInSpan: true },
    { text: ' by ', isInSpan: false },
    { text: 'Friday', isInSpan: true },
  ]);
});

test('repeats no text where spans overlap or pass the end', () => {
  const spans = [
    { start: 0, end: 7 },
    { start: 2, end: 4 },
    { start: 5, end: 99 },
  ];

  const segments = splitTextBySpans('1.4M by Friday', spans);

  expect(segments.map(({ text }) => text).join('')).toBe('1.4M by Friday');
});
