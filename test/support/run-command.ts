import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs a command with this process's own arguments appended, and returns its exit code. */
export async function runCommand(command: string, commandArguments: string[]) {
  const child = spawn(
    command,
    [...commandArguments, ...process.argv.slice(2)],
    {stdio: 'inherit'},
  );
  process.once('exit', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
