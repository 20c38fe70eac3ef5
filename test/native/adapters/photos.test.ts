import {NativeModules} from 'react-native';

import {phonePhotos} from '@services/photos/photos.adapter';

import {answerPermissionPrompts, setApiLevel} from '../support/mock-android';

const {ImagePicker, ReactNativeFs} = NativeModules;

beforeEach(() => {
  jest.clearAllMocks();
  setApiLevel(34);
  ReactNativeFs.readDir.mockResolvedValue([]);
  ImagePicker.launchImageLibrary.mockImplementation((_options, respond) =>
    respond({assets: [{base64: '/9j/2Q=='}]}),
  );
  answerPermissionPrompts('denied');
});

it('reports a refused camera permission', async () => {
  expect(await phonePhotos.pickPhoto('camera')).toEqual({status: 'denied'});
});

it('needs no permission for the gallery', async () => {
  expect(await phonePhotos.pickPhoto('gallery')).toEqual({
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
  expect((await phonePhotos.pickPhoto('gallery')).photo).toEqual({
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
  await phonePhotos.pickPhoto('gallery');
  expect(ReactNativeFs.unlink.mock.calls).toEqual([[names[0]]]);
});
