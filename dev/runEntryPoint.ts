import { loadEnvironmentFile } from './environment';

/** Runs `start` with .env loaded. A failure prints its message, without a stack. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    loadEnvironmentFile();
    await start();
  } catch (error) {
    console.error((error as Error).message);
    process.exit(1);
  }
}
