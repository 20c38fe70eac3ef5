import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {createLocationService} from './location-service';
import type {LocationService} from './location.types';

async function requestPermission(): Promise<boolean> {
  // iOS prompts inside getCurrentPosition and reports a refusal as its error.
  if (Platform.OS !== 'android') return true;
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} =
    PermissionsAndroid.PERMISSIONS;
  if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) return true;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_COARSE_LOCATION,
    ACCESS_FINE_LOCATION,
  ]);
  return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

/** The phone's location. Approximate permission is sufficient. */
export function createPhoneLocation(): LocationService {
  if (Platform.OS === 'android') {
    // The library would prompt again on every call while only approximate location is allowed.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      locationProvider: 'android',
    });
  }
  return createLocationService({
    requestPermission,
    getCurrentPosition: Geolocation.getCurrentPosition,
  });
}
