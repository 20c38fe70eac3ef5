import {NativeModules} from 'react-native';

import {createPhoneLocation} from '@services/location/location.adapter';

import {answerPermissionPrompts} from '../support/mock-android';

const {RNCGeolocation} = NativeModules;
const location = createPhoneLocation();

it('falls back to a coarse position when GPS times out', async () => {
  answerPermissionPrompts('granted');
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
