type RunInOrder = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Each operation starts after the previous one has resolved or rejected. */
export function createSerialQueue(): RunInOrder {
  let previousOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = previousOperation.then(() => operation());
    previousOperation = result.catch(() => {});
    return result;
  };
}
