import {execFileSync} from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const CLI_PATH = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

/** Runs a `react-native` command in the project root and returns its stdout. Throws if it fails. */
export function runReactNative(command: string, ...options: string[]): string {
  return execFileSync(process.execPath, [CLI_PATH, command, ...options], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}
