import {createContext, useContext} from 'react';

import type {Devices} from '@services/devices';

export const DevicesContext = createContext<Devices | null>(null);

/** The devices that the entry file passed to `App`. */
export function useDevices(): Devices {
  const devices = useContext(DevicesContext);
  if (!devices) throw new Error('useDevices was called outside DevicesContext');
  return devices;
}
