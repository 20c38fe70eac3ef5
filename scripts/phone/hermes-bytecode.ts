import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT} from './react-native-cli';

const HERMESC_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/**
 * Compiles a bundle to Hermes bytecode and returns its size in bytes, or `null` if
 * hermes-compiler has no binary for this host. Throws on syntax that Hermes does not support.
 */
export function compileHermesBytecode(bundlePath: string): number | null {
  const binary = HERMESC_BY_HOST[`${process.platform}-${process.arch}`];
  if (!binary) return null;
  const hermescPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    binary,
  );
  const outputPath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-max-diagnostic-width=80',
    `-out=${outputPath}`,
    bundlePath,
  ]);
  return statSync(outputPath).size;
}
