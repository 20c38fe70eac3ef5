import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {useDevices} from '@providers/devices.context';
import type {GattProfile} from '@services/bluetooth/bluetooth.types';
import {scanForDevices, type ScannedDevice} from '@services/bluetooth/scan';

/** Scans on mount. Devices stay in the order found, so that no row moves under a finger. */
export function useDeviceScan(profiles: GattProfile[]) {
  const {bluetooth} = useDevices();
  const [devices, setDevices] = useState<ScannedDevice[]>([]);
  const controllerRef = useRef<AbortController>(null);
  const scan = useMutation({
    mutationFn: (signal: AbortSignal) =>
      scanForDevices(bluetooth, {
        profiles,
        signal,
        onDevice: device => setDevices(found => [...found, device]),
      }),
  });

  const startScan = () => {
    controllerRef.current = new AbortController();
    setDevices([]);
    scan.mutate(controllerRef.current.signal);
  };
  const stopScan = () => controllerRef.current?.abort();

  const startFirstScan = useEffectEvent(startScan);
  useEffect(() => {
    startFirstScan();
    return stopScan;
  }, []);

  return {
    devices,
    isScanning: scan.isIdle || scan.isPending,
    error: scan.error,
    startScan,
    stopScan,
  };
}
