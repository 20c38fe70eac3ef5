import {BluetoothError, type BluetoothProblem} from './bluetooth-error';

/** Rejects with `problem` if `operation` has not settled within `timeoutMs`. */
export function applyTimeout<Value>(
  operation: Promise<Value>,
  timeoutMs: number,
  problem: BluetoothProblem = 'timeout',
): Promise<Value> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new BluetoothError(problem)), timeoutMs);
  });
  return Promise.race([operation, timeout]).finally(() => clearTimeout(timer));
}

export function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}
