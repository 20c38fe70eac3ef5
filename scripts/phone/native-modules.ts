import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';

import manifest from '../../package.json';
import {PROJECT_ROOT, runReactNative} from './react-native-cli';
import type {PhonePlatform} from './release-bundle';
import {PHONE_PLATFORMS} from './release-bundle';

const SPEC_CLASS_NAME = 'NativeFingerprintServiceSpec';
const KOTLIN_MODULE_PATH = path.join(
  PROJECT_ROOT,
  'android/app/src/main/java/com/khidki/agent/fingerprint/FingerprintServiceModule.kt',
);

interface CliConfig {
  dependencies: Record<
    string,
    {platforms: Record<PhonePlatform, object | null>}
  >;
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join(PROJECT_ROOT, 'node_modules', packageName);
  return (
    existsSync(path.join(directory, 'android')) ||
    readdirSync(directory).some(name => name.endsWith('.podspec'))
  );
}

/** Asserts that every native dependency is autolinked on both platforms, and returns their count. */
export function checkAutolinking(): number {
  const config = JSON.parse(runReactNative('config')) as CliConfig;
  const nativePackages = Object.keys(manifest.dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const name of nativePackages) {
    for (const platform of PHONE_PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  return nativePackages.length;
}

function generateJavaSpec(): string {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/codegen');
  rmSync(outputDirectory, {recursive: true, force: true});
  runReactNative(
    'codegen',
    '--platform=android',
    `--outputPath=${outputDirectory}`,
  );
  const specPath = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).find(file => path.basename(file) === `${SPEC_CLASS_NAME}.java`);
  assert(specPath, `Codegen did not generate ${SPEC_CLASS_NAME}.java`);
  return readFileSync(path.join(outputDirectory, specPath), 'utf8');
}

/** Lists methods as `name(Type, Type)`. `pattern` captures a method's name and parameter list. */
function listSignatures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map(([, name, parameters = '']) => {
    const typeNames = parameters.match(/\b[A-Z]\w*/g) ?? [];
    return `${name}(${typeNames.join(', ')})`;
  });
}

/** Asserts that the Kotlin module overrides every generated method, and returns their count. */
export function checkFingerprintCodegen(): number {
  const expectedSignatures = listSignatures(
    generateJavaSpec(),
    /public abstract \w+ (\w+)\(([^)]*)\)/g,
  );
  assert(expectedSignatures.length > 0, `${SPEC_CLASS_NAME} has no methods`);

  const kotlinSource = readFileSync(KOTLIN_MODULE_PATH, 'utf8');
  const specImport = `import ${manifest.codegenConfig.android.javaPackageName}.${SPEC_CLASS_NAME}`;
  assert(
    kotlinSource.includes(specImport),
    `The Kotlin module lacks "${specImport}"`,
  );

  const overrides = listSignatures(
    kotlinSource,
    /override fun (\w+)\(([^)]*)\)/g,
  );
  for (const signature of expectedSignatures) {
    assert(
      overrides.includes(signature),
      `The Kotlin module does not override ${signature}`,
    );
  }
  return expectedSignatures.length;
}
