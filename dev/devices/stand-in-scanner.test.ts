import {captureBiometric} from '@services/fingerprint/scanner';

import {createSampleCapture} from './sample-capture';
import {preferInstalledScanner, standInScanner} from './stand-in-scanner';

const createPhoneModule = services => ({
  listServices: async () => services,
  startForResult: async () => ({PID_DATA: createSampleCapture()}),
});

test('a debug build scans with an installed service', async () => {
  const module = preferInstalledScanner(
    createPhoneModule([{packageName: 'vendor', label: 'Vendor'}]),
  );
  expect(await captureBiometric(module)).toMatchObject({packageName: 'vendor'});
});

test('a debug build lists the stand-in if no service is installed', async () => {
  const action = 'in.gov.uidai.rdservice.fp.CAPTURE';
  const module = preferInstalledScanner(createPhoneModule([]));
  expect(await module.listServices(action)).toEqual(
    await standInScanner.listServices(action),
  );
});
