import {useDeviceEvents} from '@dev/devices/events';
import {setSwitch, useDeviceSwitches} from '@dev/devices/switches';

/** Gives each test of a file fake timers, default switches and no device events. */
export function setUpDevices() {
  beforeEach(() => {
    jest.useFakeTimers();
    useDeviceEvents.setState({events: []});
    for (const [name, {options}] of Object.entries(
      useDeviceSwitches.getState(),
    ))
      setSwitch(name, options[0]);
  });
  afterEach(() => jest.useRealTimers());
}

/** Runs every fake timer, then returns the result of `operation`. */
export async function runToCompletion(operation) {
  await Promise.allSettled([operation, jest.runAllTimersAsync()]);
  return operation;
}

/** The `problem` with which `operation` rejects; `null` if it resolves. */
export function getProblem(operation) {
  return runToCompletion(operation).then(
    () => null,
    error => error.problem ?? error,
  );
}

export function getLastDeviceEvent() {
  return useDeviceEvents.getState().events.at(-1);
}
