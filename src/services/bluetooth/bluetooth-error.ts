/** `wrong_device`: it connected, but has none of the expected GATT profiles. */
export type BluetoothProblem =
  | 'permission_denied'
  | 'location_denied'
  | 'location_off'
  | 'radio_off'
  | 'unsupported'
  | 'scan_failed'
  | 'connect_failed'
  | 'wrong_device'
  | 'disconnected'
  | 'timeout';

export class BluetoothError extends Error {
  readonly problem: BluetoothProblem;

  constructor(problem: BluetoothProblem) {
    super(`Bluetooth operation failed: ${problem}`);
    this.problem = problem;
  }
}
