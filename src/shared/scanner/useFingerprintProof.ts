import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';

import type {
  Biometric,
  Coordinates,
  DeviceDetails,
  ScannerOptions,
} from '@contract';
import {useDevices} from '@providers/devices.context';
import type {ScannerFailure} from '@services/fingerprint/scanner-problems';

import {captureWithLastScanner} from './last-scanner.store';

/** The fields that every fingerprint callable takes. */
export interface FingerprintProof {
  pid_xml: string;
  location: Coordinates;
  device: DeviceDetails;
}

/** Collects location, device details and one scan. The location is fetched while the agent types. */
export function useFingerprintProof(
  scannerOptions: ScannerOptions | undefined,
  biometric: Biometric = 'fingerprint',
) {
  const devices = useDevices();
  const location = useQuery({
    queryKey: ['location'],
    queryFn: () => devices.location.getLocation(),
    gcTime: 0,
  });
  const [scannerFailure, setScannerFailure] = useState<ScannerFailure | null>(
    null,
  );
  const [weakScan, setWeakScan] = useState<{
    resolve(choice: 'rescan' | 'accept' | 'cancel'): void;
  } | null>(null);

  const getCoordinates = async (): Promise<Coordinates | null> => {
    const result =
      location.data ?? (await location.refetch({cancelRefetch: false})).data;
    return result?.status === 'found' ? result.coordinates : null;
  };

  /** Resolves with `null` if there is no proof; the returned problems then say why. */
  const captureProof = async (
    otp?: string,
  ): Promise<FingerprintProof | null> => {
    setScannerFailure(null);
    const coordinates = await getCoordinates();
    if (!coordinates) return null;

    const capture = await captureWithLastScanner(devices.fingerprint, {
      ...scannerOptions,
      biometric,
      otp,
    });
    if (!capture.ok) {
      setScannerFailure(capture);
      return null;
    }
    if (capture.isWeak) {
      const choice = await new Promise(resolve => setWeakScan({resolve}));
      setWeakScan(null);
      if (choice !== 'accept')
        return choice === 'rescan' ? captureProof(otp) : null;
    }
    return {
      pid_xml: capture.pidXml,
      location: coordinates,
      device: await devices.getDeviceDetails(),
    };
  };

  return {
    biometric,
    captureProof,
    getCoordinates,
    scannerFailure,
    weakScan,
    locationProblem:
      location.data && location.data.status !== 'found'
        ? location.data.status
        : null,
    isLocating: location.isFetching,
    retryLocation: location.refetch,
  };
}

export type FingerprintProofState = ReturnType<typeof useFingerprintProof>;
