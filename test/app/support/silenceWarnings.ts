/** For a test whose faults are expected to be logged. */
export function silenceWarnings() {
  return jest.spyOn(console, 'warn').mockImplementation(() => {});
}
