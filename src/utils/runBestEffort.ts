/**
 * Runs an `operation` whose failure must not stop the caller. The log omits the
 * error's message, which can quote stored text.
 */
export async function runBestEffort(
  operationName: string,
  operation: () => Promise<unknown>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    const errorName = error instanceof Error ? error.name : typeof error;
    console.warn(`${operationName} failed with ${errorName}.`);
  }
}
