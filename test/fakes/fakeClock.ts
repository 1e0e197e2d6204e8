/** Tuesday, 15:00 in TEST_TIME_ZONE. */
export const TEST_NOW = '2027-01-12T23:00:00.000Z';
export const TEST_TIME_ZONE = 'America/Los_Angeles';

export function createFakeClock() {
  let nowMs = Date.parse(TEST_NOW);
  return {
    getNow: () => new Date(nowMs),
    advanceTime: durationMs => {
      nowMs += durationMs;
    },
  };
}
