import {type ChildProcess, spawn} from 'node:child_process';
import {createWriteStream} from 'node:fs';
import {rm} from 'node:fs/promises';
import path from 'node:path';

import {type BuildContext, context as createEsbuildContext} from 'esbuild';

import {prepareFunctionsBundle} from '../../scripts/functions-bundle';
import {DEV_HOST, DEV_PROJECT_ID, type Ports} from '../environment';
import {writeCliConfig} from './cli-config';
import {assertPortsFree, assertProgramsInstalled} from './prerequisites';

const READY_MESSAGE = 'All emulators ready';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const INTERRUPTED_EXIT_CODE = 130;

export interface EmulatorOptions {
  ports: Ports;
  /**
   * `sequential`: one worker serves every function, one call at a time.
   * `parallel`: each function starts its own workers. `off`: no Functions emulator.
   */
  functions: 'off' | 'sequential' | 'parallel';
  /** The entry file of the functions. The default is the dev entry. */
  entryPath?: string;
  /** The security rules with which each project starts. The default is `firestore.rules`. */
  rulesPath?: string;
  /** Options of the Firestore emulator's JVM. By default it has none. */
  javaOptions?: readonly string[];
}

/** Holds the generated configuration, the functions bundle and the logs. */
export function getEmulatorDirectory(ports: Ports): string {
  return path.resolve('build/emulators', String(ports.hub));
}

function listCliArguments({ports, functions}: EmulatorOptions): string[] {
  return [
    'emulators:start',
    `--project=${DEV_PROJECT_ID}`,
    `--only=auth,firestore${functions === 'off' ? '' : ',functions'}`,
    ...(functions === 'sequential'
      ? [`--inspect-functions=${ports.inspector}`]
      : []),
  ];
}

async function watchFunctionsBundle(
  directory: string,
  entryPath = 'dev/server/index.ts',
): Promise<BuildContext> {
  const bundler = await createEsbuildContext(
    await prepareFunctionsBundle(entryPath, path.join(directory, 'functions')),
  );
  await bundler.rebuild();
  await bundler.watch();
  return bundler;
}

function waitForReadyMessage(cli: ChildProcess): Promise<void> {
  return new Promise(resolve => {
    cli.stdout?.on('data', chunk => {
      if (String(chunk).includes(READY_MESSAGE)) resolve();
    });
  });
}

async function runTask(
  options: EmulatorOptions,
  task: () => Promise<number>,
): Promise<number> {
  const {ports, functions} = options;
  assertProgramsInstalled();
  await assertPortsFree(ports);
  const directory = getEmulatorDirectory(ports);
  await rm(directory, {recursive: true, force: true});
  const env = await writeCliConfig(directory, ports, options.rulesPath);
  if (options.javaOptions)
    env.JAVA_TOOL_OPTIONS = options.javaOptions.join(' ');
  const bundler =
    functions === 'off'
      ? null
      : await watchFunctionsBundle(directory, options.entryPath);

  // Detached, so that Ctrl-C reaches the CLI once: a second signal skips its clean shutdown.
  const cli = spawn('firebase', listCliArguments(options), {
    cwd: directory,
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const logPath = path.join(directory, 'emulators.log');
  const log = createWriteStream(logPath);
  cli.stdout.pipe(log, {end: false});
  cli.stderr.pipe(log, {end: false});
  const cliExit = new Promise(resolve => cli.once('exit', resolve));
  const interruption = new Promise<number>(resolve => {
    for (const signal of STOP_SIGNALS)
      process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
  });

  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${DEV_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${DEV_HOST}:${ports.auth}`;
  try {
    return await Promise.race([
      waitForReadyMessage(cli).then(task),
      interruption,
      cliExit.then(() =>
        Promise.reject(new Error(`The emulators exited. See ${logPath}`)),
      ),
    ]);
  } finally {
    cli.kill('SIGINT');
    await Promise.all([cliExit, bundler?.dispose()]);
  }
}

/**
 * Starts the emulators, runs `task`, stops them, and exits the process with the
 * exit code that `task` returns. A stop signal ends `task` early.
 */
export function runWithEmulators(
  options: EmulatorOptions,
  task: () => Promise<number>,
): void {
  runTask(options, task).then(
    exitCode => process.exit(exitCode),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
