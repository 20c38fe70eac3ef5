import {createSampleCapture} from '@dev/devices/sample-capture';

import {
  captureWithLastScanner,
  useLastScannerStore,
} from './last-scanner.store';

jest.mock('@services/storage/storage', () => ({
  appStorage: {setItem: jest.fn()},
}));

const PACKAGE_NAMES = ['unplugged', 'fp', 'iris'];

/** Each service works only for the actions that contain its name. */
const scanner = {
  listServices: async () =>
    PACKAGE_NAMES.map(packageName => ({packageName, label: packageName})),
  startForResult: jest.fn(async (action, packageName) =>
    action.includes(`.${packageName}.`)
      ? {
          RD_SERVICE_INFO: '<RDService status="READY"/>',
          PID_DATA: createSampleCapture(),
        }
      : {DNC: ''},
  ),
};

beforeEach(() =>
  useLastScannerStore.setState(useLastScannerStore.getInitialState()),
);

test.each([
  ['fingerprint', 'fp'],
  ['iris', 'iris'],
])(
  'a later %s scan opens only the service that worked',
  async (biometric, expectedPackageName) => {
    await captureWithLastScanner(scanner, {biometric: 'fingerprint'});
    await captureWithLastScanner(scanner, {biometric: 'iris'});
    scanner.startForResult.mockClear();

    await captureWithLastScanner(scanner, {biometric});

    expect(scanner.startForResult.mock.calls.map(([, name]) => name)).toEqual([
      expectedPackageName,
    ]);
  },
);
