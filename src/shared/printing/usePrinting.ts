import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import type {Language, ReceiptDescription} from '@contract';
import {useDevices} from '@providers/devices.context';
import type {BluetoothDevice} from '@services/bluetooth/bluetooth.types';
import {printSlip} from '@services/printer/printer';
import {usePairedDevice} from '@shared/bluetooth/paired-devices.store';

/** Thermal printers have no Devanagari font. */
const SLIP_LANGUAGE = 'en';

/** Prints one receipt, pairing a printer on first use. Render `PrintingStatus` with the result. */
export function usePrinting(
  describe: (language: Language) => ReceiptDescription,
) {
  const {bluetooth} = useDevices();
  const pairedPrinter = usePairedDevice('printer');
  const [isPairing, setIsPairing] = useState(false);
  const job = useMutation({
    mutationFn: (printer: BluetoothDevice) =>
      printSlip(bluetooth, printer.id, describe(SLIP_LANGUAGE)),
  });
  return {
    job,
    isPairing,
    setIsPairing,
    print: () =>
      pairedPrinter ? job.mutate(pairedPrinter) : setIsPairing(true),
  };
}

export type PrintingState = ReturnType<typeof usePrinting>;
