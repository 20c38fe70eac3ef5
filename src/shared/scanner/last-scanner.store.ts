import {createDeviceStore} from '@store/persisted.store';

/** The vendor service that last worked on this phone. */
export const useLastScannerStore = createDeviceStore<{
  packageName: string | null;
}>('last-scanner', {packageName: null});
