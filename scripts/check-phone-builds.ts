/** Checks the phone builds as far as is possible without the Android SDK or Xcode. */
import assert from 'node:assert/strict';

import {compileHermesBytecode} from './phone/hermes-bytecode';
import {
  checkAutolinking,
  checkFingerprintCodegen,
} from './phone/native-modules';
import type {PhonePlatform, ReleaseBundle} from './phone/release-bundle';
import {buildReleaseBundle} from './phone/release-bundle';

const TOOLING_PATH_PATTERN = /^(dev|test|bench)[/\\]/;

function formatMegabytes(sizeBytes: number): string {
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

function checkReleaseBundle(platform: PhonePlatform): ReleaseBundle {
  const bundle = buildReleaseBundle(platform);
  const {sourcePaths, sizeBytes} = bundle;
  assert(
    sourcePaths.includes('index.js'),
    `The ${platform} source map does not list index.js`,
  );
  const toolingPaths = sourcePaths.filter(source =>
    TOOLING_PATH_PATTERN.test(source),
  );
  assert(
    toolingPaths.length === 0,
    `The ${platform} release bundle contains ${toolingPaths.join(', ')}`,
  );
  console.log(
    `${platform} bundle: ${formatMegabytes(sizeBytes)}, ${sourcePaths.length} modules`,
  );
  return bundle;
}

console.log(`Autolinking: ${checkAutolinking()} native packages`);
console.log(
  `Codegen: ${checkFingerprintCodegen()} methods match the Kotlin module`,
);

const bytecodeSize = compileHermesBytecode(
  checkReleaseBundle('android').bundlePath,
);
console.log(
  bytecodeSize === null
    ? `Hermes bytecode: skipped, no hermesc for ${process.platform}-${process.arch}`
    : `Hermes bytecode: ${formatMegabytes(bytecodeSize)}`,
);

checkReleaseBundle('ios');
