import {NativeModules, Platform} from 'react-native';

const {PermissionsAndroid} = NativeModules;

export function setApiLevel(apiLevel) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

export function answerPermissionPrompts(result) {
  PermissionsAndroid.requestPermission.mockResolvedValue(result);
  PermissionsAndroid.requestMultiplePermissions.mockImplementation(
    async names => Object.fromEntries(names.map(name => [name, result])),
  );
}
