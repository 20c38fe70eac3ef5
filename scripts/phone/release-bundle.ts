import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_ROOT, runReactNative} from './react-native-cli';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

export interface ReleaseBundle {
  bundlePath: string;
  sourceMapPath: string;
  sizeBytes: number;
  /** Every bundled file, relative to the project root. */
  sourcePaths: string[];
}

/**
 * Builds the minified release bundle of `index.js` into `build/<platform>/`.
 * Synchronous, because two Metro processes in one checkout share NativeWind's cache files.
 */
export function buildReleaseBundle(platform: PhonePlatform): ReleaseBundle {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, {recursive: true});
  runReactNative(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  );
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return {
    bundlePath,
    sourceMapPath,
    sizeBytes: statSync(bundlePath).size,
    sourcePaths: sources.map(source =>
      path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)),
    ),
  };
}
