import {standInPrinter} from '@dev/devices/stand-in-printer';
import {addPeripherals, standInRadio} from '@dev/devices/stand-in-radio';
import {standInReader} from '@dev/devices/stand-in-reader';
import {createLink} from '@services/bluetooth/link';
import {openLink, verifyDevice} from '@services/bluetooth/open-link';
import {
  prepareToConnect,
  prepareToScan,
} from '@services/bluetooth/prepare-radio';
import {SCAN_DURATION_MS, scanForDevices} from '@services/bluetooth/scan';
import {PRINTER_PROFILES} from '@services/printer/printer';

import {getProblem, runToCompletion, setUpDevices} from './device-test';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

setUpDevices();
let radio;

beforeEach(() => {
  radio = addPeripherals(standInRadio, [standInReader, standInPrinter]);
});

const createPendingPromise = () => new Promise(() => {});

describe('permissions and radio state', () => {
  test.each([
    [34, [SCAN, CONNECT]],
    [31, [SCAN, CONNECT]],
    [30, [LOCATION]],
    [null, []],
  ])(
    'a scan on API level %p requests %p',
    async (androidApiLevel, expected) => {
      const requestPermissions = jest.fn().mockResolvedValue(true);
      await prepareToScan({...radio, androidApiLevel, requestPermissions});
      expect(requestPermissions.mock.calls.flat(2)).toEqual(expected);
    },
  );

  test('a connection on API level 30 requests no permission', async () => {
    const requestPermissions = jest.fn();
    await prepareToConnect({...radio, androidApiLevel: 30, requestPermissions});
    expect(requestPermissions).not.toHaveBeenCalled();
  });

  test.each([
    ['permission_denied', {requestPermissions: async () => false}],
    [
      'location_denied',
      {androidApiLevel: 30, requestPermissions: async () => false},
    ],
    [
      'location_off',
      {androidApiLevel: 30, isLocationEnabled: async () => false},
    ],
  ])('a scan is blocked with %s', async (expected, overrides) => {
    expect(await getProblem(prepareToScan({...radio, ...overrides}))).toBe(
      expected,
    );
  });

  test.each([
    ['off', 'radio_off'],
    ['unauthorized', 'permission_denied'],
    ['unsupported', 'unsupported'],
    ['starting', 'radio_off'],
  ])('a radio that starts up into state %s is %s', async (state, expected) => {
    radio.watchState = listener => {
      listener('starting');
      setTimeout(listener, 1000, state);
      return jest.fn();
    };
    expect(await getProblem(prepareToConnect(radio))).toBe(expected);
  });
});

describe('scanForDevices', () => {
  async function collectDevices(signal = new AbortController().signal) {
    const devices = [];
    await scanForDevices(radio, {
      profiles: PRINTER_PROFILES,
      signal,
      onDevice: device => devices.push(device),
    });
    return devices;
  }

  test('marks the devices that advertise a profile', async () => {
    expect(await runToCompletion(collectDevices())).toMatchObject([
      {name: 'Sample Reader', isLikelyMatch: false},
      {name: 'Sample Printer', isLikelyMatch: true},
    ]);
  });

  test('reports a device once, when its name is known', async () => {
    radio.startScan = onAdvertisement => {
      for (const name of [null, 'MPT-II', 'MPT-II'])
        onAdvertisement({id: 'a', name, serviceUuids: []});
      return jest.fn();
    };
    expect(await runToCompletion(collectDevices())).toMatchObject([
      {name: 'MPT-II'},
    ]);
  });

  test('stops the radio when aborted', async () => {
    const stopScan = jest.fn();
    radio.startScan = () => stopScan;
    const controller = new AbortController();
    const scan = collectDevices(controller.signal);
    await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS / 2);
    controller.abort();
    await scan;
    expect(stopScan).toHaveBeenCalledTimes(1);
  });

  test('reports a radio error as scan_failed', async () => {
    radio.startScan = (_, onError) => {
      setTimeout(onError, 10);
      return jest.fn();
    };
    expect(await getProblem(collectDevices())).toBe('scan_failed');
  });
});

describe('verifyDevice', () => {
  const verifyAsPrinter = ({id}) => verifyDevice(radio, id, PRINTER_PROFILES);

  test('retries a failed connection', async () => {
    jest.spyOn(radio, 'connect').mockRejectedValueOnce(new Error('GATT 133'));
    await runToCompletion(verifyAsPrinter(standInPrinter));
    expect(radio.connect).toHaveBeenCalledTimes(2);
  });

  test('cancels each connection attempt that times out', async () => {
    radio.connect = createPendingPromise;
    jest.spyOn(radio, 'disconnect');
    expect(await getProblem(verifyAsPrinter(standInPrinter))).toBe(
      'connect_failed',
    );
    expect(radio.disconnect).toHaveBeenCalledTimes(2);
  });

  test('a failed verification does not block the next one', async () => {
    await getProblem(verifyDevice(radio, standInPrinter.id, []));
    expect(await getProblem(verifyAsPrinter(standInPrinter))).toBeNull();
  });

  test('rejects and disconnects a device of another kind', async () => {
    jest.spyOn(radio, 'disconnect');
    expect(await getProblem(verifyAsPrinter(standInReader))).toBe(
      'wrong_device',
    );
    expect(radio.disconnect).toHaveBeenCalledWith(standInReader.id);
  });
});

test('a second link to a device connects only after the first is closed', async () => {
  jest.spyOn(radio, 'connect');
  const firstLink = await openLink(radio, standInPrinter.id, PRINTER_PROFILES);
  const secondOpen = openLink(radio, standInPrinter.id, PRINTER_PROFILES);
  await jest.runAllTimersAsync();
  expect(radio.connect).toHaveBeenCalledTimes(1);
  await firstLink.close();
  await secondOpen;
  expect(radio.connect).toHaveBeenCalledTimes(2);
});

describe('link writes', () => {
  function createTestLink({mtu = 23, isAcknowledged = true} = {}) {
    const write = jest.fn().mockResolvedValue();
    const link = createLink(
      {mtu, watchDisconnect: jest.fn()},
      {writer: {write, isAcknowledged}},
      jest.fn(),
    );
    return {link, write};
  }

  test.each([
    [23, 45, [20, 20, 5]],
    [517, 250, [100, 100, 50]],
  ])('MTU %i splits %i bytes into %p', async (mtu, byteCount, expected) => {
    const {link, write} = createTestLink({mtu});
    await link.write(new Uint8Array(byteCount));
    expect(write.mock.calls.map(([packet]) => packet.length)).toEqual(expected);
  });

  test('concurrent writes are not interleaved', async () => {
    const {link, write} = createTestLink();
    await Promise.all(
      [1, 2].map(value => link.write(new Uint8Array(40).fill(value))),
    );
    expect(write.mock.calls.map(([packet]) => packet[0])).toEqual([1, 1, 2, 2]);
  });

  test('an unacknowledged packet delays the next one', async () => {
    const {link, write} = createTestLink({isAcknowledged: false});
    const pendingWrite = link.write(new Uint8Array(40));
    await jest.advanceTimersByTimeAsync(1);
    expect(write).toHaveBeenCalledTimes(1);
    await runToCompletion(pendingWrite);
    expect(write).toHaveBeenCalledTimes(2);
  });

  test('a packet that is never acknowledged times out', async () => {
    const {link, write} = createTestLink();
    write.mockImplementation(createPendingPromise);
    expect(await getProblem(link.write(new Uint8Array(1)))).toBe('timeout');
  });
});
