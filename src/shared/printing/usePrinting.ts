import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import type {ReceiptDescription} from '@contract';
import {useDevices} from '@providers/devices.context';
import type {BluetoothDevice} from '@services/bluetooth/bluetooth.types';
import {encodePictureSlip} from '@services/printer/encode-picture-slip';
import {encodeSlip} from '@services/printer/encode-slip';
import {needsPictureSlip} from '@services/printer/printable-text';
import {printSlip} from '@services/printer/printer';
import {usePairedDevice} from '@shared/bluetooth/paired-devices.store';

import type {SlipCaptureRequest} from './SlipCapture';

/** Prints one receipt, pairing a printer on first use. Render `PrintingStatus` with the result. */
export function usePrinting(describeSlip: () => ReceiptDescription) {
  const {bluetooth} = useDevices();
  const pairedPrinter = usePairedDevice('printer');
  const [isPairing, setIsPairing] = useState(false);
  const [captureRequest, setCaptureRequest] =
    useState<SlipCaptureRequest | null>(null);

  const captureSlip = (receipt: ReceiptDescription) =>
    new Promise<string>(onCapture =>
      setCaptureRequest({receipt, onCapture}),
    ).finally(() => setCaptureRequest(null));

  const job = useMutation({
    async mutationFn(printer: BluetoothDevice) {
      const receipt = describeSlip();
      const bytes = needsPictureSlip(receipt)
        ? encodePictureSlip(await captureSlip(receipt))
        : encodeSlip(receipt);
      await printSlip(bluetooth, printer.id, bytes);
    },
  });
  return {
    job,
    captureRequest,
    isPairing,
    setIsPairing,
    print: () =>
      pairedPrinter ? job.mutate(pairedPrinter) : setIsPairing(true),
  };
}

export type PrintingState = ReturnType<typeof usePrinting>;
