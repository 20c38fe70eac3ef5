import {DeviceEventEmitter, NativeModules} from 'react-native';
import DeviceInfo from 'react-native-device-info';

import {phoneRadio} from '@services/bluetooth/bluetooth.adapter';
import {prepareToScan} from '@services/bluetooth/prepare-radio';

import {answerPermissionPrompts} from '../support/mock-android';

const {BlePlx, PermissionsAndroid} = NativeModules;

beforeEach(() => {
  jest.clearAllMocks();
  answerPermissionPrompts('granted');
});

async function connectCharacteristic() {
  const device = {id: 'printer', mtu: 185};
  BlePlx.connectToDevice.mockResolvedValue(device);
  BlePlx.discoverAllServicesAndCharacteristicsForDevice.mockResolvedValue(
    device,
  );
  BlePlx.servicesForDevice.mockResolvedValue([{id: 1}]);
  BlePlx.characteristicsForService.mockResolvedValue([
    {id: 2, isWritableWithResponse: true},
  ]);
  return (await phoneRadio.connect(device.id)).characteristics[0];
}

it.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('before a scan on API %i, requests %j', async (apiLevel, names) => {
  BlePlx.state.mockResolvedValue('PoweredOn');
  DeviceInfo.isLocationEnabled.mockResolvedValue(true);
  await prepareToScan({...phoneRadio, androidApiLevel: apiLevel});
  expect(
    PermissionsAndroid.requestMultiplePermissions.mock.calls.flat(2),
  ).toEqual(names.map(name => `android.permission.${name}`));
});

it('writes a packet as base64', async () => {
  const characteristic = await connectCharacteristic();
  await characteristic.write(Uint8Array.of(0x1b, 0x00, 0xff));
  expect(BlePlx.writeCharacteristic).toHaveBeenCalledWith(
    2,
    'GwD/',
    true,
    expect.any(String),
  );
});

it('decodes a notification', async () => {
  const onPacket = jest.fn();
  (await connectCharacteristic()).monitor(onPacket, jest.fn());
  const [, transactionId] = BlePlx.monitorCharacteristic.mock.lastCall;
  DeviceEventEmitter.emit('ReadEvent', [null, {value: 'GwD/'}, transactionId]);
  expect(onPacket).toHaveBeenCalledWith(Uint8Array.of(0x1b, 0x00, 0xff));
});
