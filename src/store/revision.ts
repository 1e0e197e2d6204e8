let lastRevision = 0;

/**
 * Returns the next value of a logical clock that orders server data. A read
 * takes its revision before the request and a write after the response, so a
 * slow read never replaces the result of a write that overtook it.
 */
export function createRevision(): number {
  lastRevision += 1;
  return lastRevision;
}
