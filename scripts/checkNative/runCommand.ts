import { spawnSync } from 'node:child_process';

const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';
const OUTPUT_MAX_BYTES = 64 * 1024 * 1024;

/** Returns the standard output. A failure throws with all of the output. */
export function runCommand(executablePath: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(executablePath, args, {
    encoding: 'utf8',
    maxBuffer: OUTPUT_MAX_BYTES,
  });
  if (status !== 0) {
    throw new Error(
      `${executablePath} ${args.join(' ')} failed:\n${error?.message ?? stdout + stderr}`,
    );
  }
  return stdout;
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, [REACT_NATIVE_CLI_PATH, ...args]);
}
