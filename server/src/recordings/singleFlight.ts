type SingleFlight<Result> = (
  key: string,
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Calls that overlap and have the same `key` share the first call's result. */
export function createSingleFlight<Result>(): SingleFlight<Result> {
  const pendingResults = new Map<string, Promise<Result>>();
  return (key, operation) => {
    const result =
      pendingResults.get(key) ??
      operation().finally(() => pendingResults.delete(key));
    pendingResults.set(key, result);
    return result;
  };
}
