import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

import {prepareToScan} from '@services/bluetooth/prepare-radio';
import {createPhoneDevices} from '@services/phone-devices';
import {speakText} from '@services/speech/speak-text';

const {
  BlePlx,
  ImagePicker,
  PermissionsAndroid,
  ReactNativeFs,
  RNCGeolocation,
  RNDocumentPicker,
  RNShare,
  RNSpeech,
} = NativeModules;
const {bluetooth, documents, files, location, photos, speech} =
  createPhoneDevices();

function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

function answerPermissionPrompts(result) {
  PermissionsAndroid.requestPermission.mockResolvedValue(result);
  PermissionsAndroid.requestMultiplePermissions.mockImplementation(
    async names => Object.fromEntries(names.map(name => [name, result])),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setApiLevel(34);
  answerPermissionPrompts('granted');
  ReactNativeFs.readDir.mockResolvedValue([]);
});

describe('location', () => {
  it('falls back to a coarse position when GPS times out', async () => {
    const coords = {latitude: 19.07, longitude: 72.87};
    RNCGeolocation.getCurrentPosition.mockImplementation(
      (options, onPosition, onError) =>
        options.enableHighAccuracy ? onError({code: 3}) : onPosition({coords}),
    );
    expect(await location.getLocation()).toEqual({
      status: 'found',
      coordinates: coords,
    });
  });

  it('reports a refused permission', async () => {
    answerPermissionPrompts('never_ask_again');
    expect(await location.getLocation()).toEqual({status: 'denied'});
  });
});

describe('files', () => {
  const file = {
    name: 'report.csv',
    mimeType: 'text/csv',
    encoding: 'utf8',
    data: 'a,b',
  };

  beforeEach(() =>
    RNShare.open.mockResolvedValue({success: false, message: 'CANCELED'}),
  );

  it('shares a cache file, and resolves when the user cancels', async () => {
    await files.shareFile(file);
    expect(RNShare.open.mock.lastCall).toMatchObject([
      {url: 'file:///cache/shared/report.csv', type: 'text/csv'},
    ]);
  });

  it('can delete a shared file that has not expired', async () => {
    ReactNativeFs.readDir.mockResolvedValue([
      {path: 'recent.png', mtime: Date.now() / 1000},
    ]);
    await files.deleteSharedFiles();
    expect(ReactNativeFs.unlink.mock.calls).toEqual([['recent.png']]);
  });

  it('deletes only expired shared files', async () => {
    ReactNativeFs.readDir.mockResolvedValue([
      {path: 'expired.png', mtime: 1},
      {path: 'recent.png', mtime: Date.now() / 1000},
    ]);
    await files.shareFile(file);
    expect(ReactNativeFs.unlink.mock.calls).toEqual([['expired.png']]);
  });

  it.each([
    ['android', '/downloads/report.csv'],
    ['ios', '/documents/report.csv'],
  ])('needs no permission on %s to write %s', async (platform, path) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    answerPermissionPrompts('denied');
    await files.saveFile(file).finally(replacedPlatform.restore);
    expect(ReactNativeFs.writeFile).toHaveBeenCalledWith(
      path,
      btoa('a,b'),
      expect.anything(),
    );
  });

  it('indexes the saved file on Android 10 once permission is granted', async () => {
    setApiLevel(29);
    await files.saveFile(file);
    expect(ReactNativeFs.scanFile).toHaveBeenCalledWith(
      '/downloads/report.csv',
    );
  });

  it('rejects a save on Android 10 when permission is refused', async () => {
    setApiLevel(29);
    answerPermissionPrompts('denied');
    await expect(files.saveFile(file)).rejects.toThrow(
      'WRITE_EXTERNAL_STORAGE',
    );
  });
});

describe('photos', () => {
  beforeEach(() => {
    ImagePicker.launchImageLibrary.mockImplementation((_options, respond) =>
      respond({assets: [{base64: '/9j/2Q=='}]}),
    );
    answerPermissionPrompts('denied');
  });

  it('reports a refused camera permission', async () => {
    expect(await photos.pickPhoto('camera')).toEqual({status: 'denied'});
  });

  it('needs no permission for the gallery', async () => {
    expect(await photos.pickPhoto('gallery')).toEqual({
      status: 'picked',
      photo: {mimeType: 'image/jpeg', base64: '/9j/2Q=='},
    });
  });

  it('converts a PNG that is over the limit to JPEG, and deletes the copy', async () => {
    const base64 = 'iVBORw0KGg'.padEnd(2_000_000, 'A');
    ImagePicker.launchImageLibrary.mockImplementation((_options, respond) =>
      respond({
        assets: [{base64, uri: 'file:///large.png', width: 1400, height: 1050}],
      }),
    );
    NativeModules.RNCImageEditor.cropImage.mockResolvedValue({
      base64: '/9j/2Q==',
      path: '/converted.jpg',
    });
    expect((await photos.pickPhoto('gallery')).photo).toEqual({
      mimeType: 'image/jpeg',
      base64: '/9j/2Q==',
    });
    expect(ReactNativeFs.unlink).toHaveBeenCalledWith('/converted.jpg');
  });

  it("deletes only the picker's temporary copies", async () => {
    const names = ['rn_image_picker_lib_temp_1.jpg', 'shared'];
    ReactNativeFs.readDir.mockResolvedValue(
      names.map(name => ({name, path: name})),
    );
    await photos.pickPhoto('gallery');
    expect(ReactNativeFs.unlink.mock.calls).toEqual([[names[0]]]);
  });
});

describe('Bluetooth', () => {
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
    return (await bluetooth.connect(device.id)).characteristics[0];
  }

  it.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('before a scan on API %i, requests %j', async (apiLevel, names) => {
    BlePlx.state.mockResolvedValue('PoweredOn');
    DeviceInfo.isLocationEnabled.mockResolvedValue(true);
    await prepareToScan({...bluetooth, androidApiLevel: apiLevel});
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
    DeviceEventEmitter.emit('ReadEvent', [
      null,
      {value: 'GwD/'},
      transactionId,
    ]);
    expect(onPacket).toHaveBeenCalledWith(Uint8Array.of(0x1b, 0x00, 0xff));
  });
});

describe('documents', () => {
  beforeEach(() => {
    RNDocumentPicker.pick.mockResolvedValue([
      {uri: 'content://sample/1', name: 'sample.xls', size: 3},
    ]);
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///cache/a%20b/copy'},
    ]);
    ReactNativeFs.readFile.mockResolvedValue('YWJj');
  });

  it('reads a temporary copy, and deletes it', async () => {
    expect(await documents.pickDocument(3)).toEqual({
      status: 'picked',
      name: 'sample.xls',
      base64: 'YWJj',
    });
    expect(ReactNativeFs.unlink).toHaveBeenCalledWith('/cache/a b/copy');
  });

  it('does not copy a file above the limit', async () => {
    expect(await documents.pickDocument(2)).toEqual({status: 'too_large'});
    expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  it('reports a closed picker as cancelled', async () => {
    RNDocumentPicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await documents.pickDocument(3)).toEqual({status: 'cancelled'});
  });
});

describe('speech', () => {
  it("speaks in the language's voice at Android's normal rate", async () => {
    await speakText(speech, 'Sample', 'en');
    expect(RNSpeech.speakWithOptions.mock.lastCall).toMatchObject([
      'Sample',
      {language: 'en-IN', rate: 1},
    ]);
  });
});
