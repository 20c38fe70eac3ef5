import {copyFile} from 'node:fs/promises';
import path from 'node:path';

import {build} from 'esbuild';

import {
  prepareFunctionsBundle,
  PRODUCTION_DIRECTORY,
  runNpm,
} from './functions-bundle';

/** Prunes the project's lockfile to the runtime packages, so that a deploy installs the tested versions. */
async function writeLockfile(): Promise<void> {
  await copyFile(
    'package-lock.json',
    path.join(PRODUCTION_DIRECTORY, 'package-lock.json'),
  );
  runNpm(PRODUCTION_DIRECTORY, [
    'install',
    '--package-lock-only',
    '--omit-lockfile-registry-resolved',
  ]);
}

async function buildProductionFunctions(): Promise<void> {
  const {metafile} = await build(
    await prepareFunctionsBundle(
      'functions/src/index.ts',
      PRODUCTION_DIRECTORY,
    ),
  );
  const toolingPaths = Object.keys(metafile.inputs).filter(inputPath =>
    /^(dev|test|bench)\//.test(inputPath),
  );
  if (toolingPaths.length > 0) {
    throw new Error(
      `The production functions contain tooling files: ${toolingPaths.join(', ')}`,
    );
  }
  await writeLockfile();
  console.log(`Built the production functions in ${PRODUCTION_DIRECTORY}`);
}

void buildProductionFunctions();
