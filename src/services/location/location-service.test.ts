import {createLocationService} from './location-service';

const coordinates = {latitude: 19.9975, longitude: 73.7898};
const position = {coords: {...coordinates, altitude: 584}};

/** `precise` and `coarse` are each a position or a W3C error. */
function createProvider({isGranted = true, precise, coarse}) {
  return {
    requestPermission: async () => isGranted,
    getCurrentPosition(onPosition, onError, {enableHighAccuracy}) {
      const result = enableHighAccuracy ? precise : coarse;
      if (result.coords) onPosition(result);
      else onError(result);
    },
  };
}

const getLocation = options =>
  createLocationService(createProvider(options)).getLocation();

describe('getLocation', () => {
  it('returns only the latitude and longitude of a precise position', async () => {
    expect(await getLocation({precise: position})).toEqual({
      status: 'found',
      coordinates,
    });
  });

  it.each([1, 2, 3])(
    'falls back to a coarse position after error %i',
    async code => {
      expect(await getLocation({precise: {code}, coarse: position})).toEqual({
        status: 'found',
        coordinates,
      });
    },
  );

  it.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
  ])('reports a repeated error %i as %s', async (code, status) => {
    expect(await getLocation({precise: {code}, coarse: {code}})).toEqual({
      status,
    });
  });

  it('reports a refused permission prompt as denied', async () => {
    expect(await getLocation({isGranted: false, precise: position})).toEqual({
      status: 'denied',
    });
  });

  it('reports a provider exception as unavailable', async () => {
    const service = createLocationService({
      requestPermission: () => Promise.reject(new Error('no activity')),
    });
    expect(await service.getLocation()).toEqual({status: 'unavailable'});
  });
});
