import {create} from 'zustand';

interface DeviceSwitch {
  options: readonly string[];
  value: string;
}

/** The state of every stand-in device. The dev panel and browser tests set it. */
export const useDeviceSwitches = create<Record<string, DeviceSwitch>>(
  () => ({}),
);

/** Registers a switch whose default is its first option, and returns its getter. */
export function defineSwitch<const Option extends string>(
  name: string,
  options: readonly [Option, ...Option[]],
): () => Option {
  useDeviceSwitches.setState({[name]: {options, value: options[0]}});
  return () => useDeviceSwitches.getState()[name]?.value as Option;
}

export function setSwitch(name: string, value: string): void {
  const current = useDeviceSwitches.getState()[name];
  if (!current?.options.includes(value)) {
    throw new Error(`Device switch "${name}" has no option "${value}"`);
  }
  useDeviceSwitches.setState({[name]: {...current, value}});
}
