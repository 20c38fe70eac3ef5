import {
  createLocationService,
  POSITION_ERROR_CODES,
} from '@services/location/location-service';

import {defineSwitch} from './switches';

const NASHIK_COORDINATES = {latitude: 19.9975, longitude: 73.7898};

const getLocationState = defineSwitch('location', [
  'granted',
  'denied',
  'unavailable',
  'timeout',
]);

/** The real location service over a provider that follows the `location` switch. */
export const standInLocation = createLocationService({
  requestPermission: async () => getLocationState() !== 'denied',
  getCurrentPosition(onPosition, onError) {
    const state = getLocationState();
    if (state === 'granted') onPosition({coords: NASHIK_COORDINATES});
    else onError({code: POSITION_ERROR_CODES[state]});
  },
});
