import {execFileSync} from 'node:child_process';
import {cp, mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import type {BuildOptions} from 'esbuild';

import manifest from '../package.json';

/** The `source` of `firebase.json`. */
export const PRODUCTION_DIRECTORY = 'functions/lib';

/** The fonts that only PDFs need; a phone has its own. */
const FONT_PACKAGES = [
  '@expo-google-fonts/noto-sans-bengali',
  '@expo-google-fonts/noto-sans-gujarati',
  '@expo-google-fonts/noto-sans-gurmukhi',
  '@expo-google-fonts/noto-sans-kannada',
  '@expo-google-fonts/noto-sans-malayalam',
  '@expo-google-fonts/noto-sans-oriya',
  '@expo-google-fonts/noto-sans-tamil',
  '@expo-google-fonts/noto-sans-telugu',
] as const;

/** Only calls of the `files` function load these, at first use. */
export const FILE_PACKAGES = [
  ...FONT_PACKAGES,
  '@e965/xlsx',
  'any-ascii',
  'csv-stringify',
  'fontkit',
  'harfbuzzjs',
  'pdfkit',
] as const;

/** Installed by Cloud Functions at deploy time. Everything else is bundled. */
const RUNTIME_PACKAGES = [
  ...FILE_PACKAGES,
  'firebase-admin',
  'firebase-functions',
] as const;

/**
 * Writes the manifest and fonts of a self-contained functions package to
 * `outputDirectory`, and returns the esbuild options that add its code.
 */
export async function prepareFunctionsBundle(
  entryPath: string,
  outputDirectory: string,
) {
  await mkdir(outputDirectory, {recursive: true});
  await cp('assets/fonts', path.join(outputDirectory, 'fonts'), {
    recursive: true,
  });
  const functionsManifest = {
    name: 'khidki-functions',
    private: true,
    main: 'index.js',
    engines: {node: '24'},
    dependencies: Object.fromEntries(
      RUNTIME_PACKAGES.map(name => [name, manifest.devDependencies[name]]),
    ),
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(functionsManifest, null, 2),
  );
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...RUNTIME_PACKAGES],
    metafile: true,
    // The entry files assign `module.exports`, because function names are computed.
    logOverride: {'commonjs-variable-in-esm': 'silent'},
  } satisfies BuildOptions;
}

/** Runs npm on a functions package, whose `engines` names the deployed Node version rather than the local one. */
export function runNpm(directory: string, npmArguments: string[]): void {
  execFileSync(
    'npm',
    [
      ...npmArguments,
      '--no-engine-strict',
      '--prefer-offline',
      '--no-audit',
      '--no-fund',
      '--loglevel=error',
    ],
    {cwd: directory, stdio: 'inherit'},
  );
}
