import {useTranslation} from 'react-i18next';

import {Banner, Button, Sheet} from '@components/ui';
import {PRINTER_PROFILES} from '@services/printer/printer';
import {BluetoothErrorBanner} from '@shared/bluetooth/BluetoothErrorBanner';
import {PairingSheet} from '@shared/bluetooth/PairingSheet';

import {SlipCapture} from './SlipCapture';
import type {PrintingState} from './usePrinting';

/** The views of a print job: the pairing sheet, the picture being captured, and the result. */
export function PrintingStatus({printing}: {printing: PrintingState}) {
  const {t} = useTranslation();
  const {job, captureRequest, isPairing, setIsPairing} = printing;
  const pairAnotherPrinter = () => {
    job.reset();
    setIsPairing(true);
  };
  return (
    <>
      {captureRequest && <SlipCapture {...captureRequest} />}
      {job.isSuccess && (
        <Banner tone="primary" message={t('devices.printer.sent')} />
      )}
      {/* A sheet, because a banner under a long receipt would be off screen. */}
      {job.isError && (
        <Sheet title={t('devices.printer.failed')} onClose={job.reset}>
          <BluetoothErrorBanner
            kind="printer"
            error={job.error}
            onPairAnother={pairAnotherPrinter}
          />
          <Button
            title={t('devices.printer.printAgain')}
            onPress={printing.print}
          />
        </Sheet>
      )}
      {isPairing && (
        <PairingSheet
          kind="printer"
          profiles={PRINTER_PROFILES}
          onPaired={job.mutate}
          onClose={() => setIsPairing(false)}
        />
      )}
    </>
  );
}
