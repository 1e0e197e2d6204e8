/** One side is undefined for an item without a counterpart. */
type Pair<Expected, Actual> = { expected?: Expected; actual?: Actual };

/** Pairs the most similar items first. A similarity of 0 never pairs. */
export function pairItems<Expected, Actual>(
  expectedItems: Expected[],
  actualItems: Actual[],
  getSimilarity: (expected: Expected, actual: Actual) => number,
): Pair<Expected, Actual>[] {
  const candidates = expectedItems
    .flatMap(expected =>
      actualItems.map(actual => ({
        expected,
        actual,
        similarity: getSimilarity(expected, actual),
      })),
    )
    .filter(({ similarity }) => similarity > 0)
    .sort((first, second) => second.similarity - first.similarity);

  const unpairedExpected = new Set(expectedItems);
  const unpairedActual = new Set(actualItems);
  const pairs: Pair<Expected, Actual>[] = [];
  for (const { expected, actual } of candidates) {
    if (unpairedExpected.has(expected) && unpairedActual.has(actual)) {
      unpairedExpected.delete(expected);
      unpairedActual.delete(actual);
      pairs.push({ expected, actual });
    }
  }
  return [
    ...pairs,
    ...[...unpairedExpected].map(expected => ({ expected })),
    ...[...unpairedActual].map(actual => ({ actual })),
  ];
}
