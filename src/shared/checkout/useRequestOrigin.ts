import {useQuery} from '@tanstack/react-query';

import {getRefusalDetails} from '@api/errors';
import {refreshCallQuery} from '@api/useCall';
import type {Coordinates, DeviceDetails} from '@contract';
import {useDevices} from '@providers/devices.context';

import {useCapabilities} from '../business/useCapabilities';

interface RequestOrigin {
  location: Coordinates | null;
  device: DeviceDetails;
}

/**
 * Returns the function that sends a transfer or card withdrawal with its `RequestOrigin`.
 * The location is requested only if the partner declares it, and is fetched in advance.
 * A request refused because the step is newly declared is repeated once, with the location.
 */
export function useRequestOrigin() {
  const devices = useDevices();
  const isLocationRequired = useCapabilities()?.requires_location ?? false;
  const location = useQuery({
    queryKey: ['location'],
    queryFn: () => devices.location.getLocation(),
    enabled: isLocationRequired,
    gcTime: 0,
  });

  const getCoordinates = async (): Promise<Coordinates | null> => {
    if (location.data?.status === 'found') return location.data.coordinates;
    const {data} = await location.refetch({cancelRefetch: false});
    return data?.status === 'found' ? data.coordinates : null;
  };

  return async <Result>(send: (origin: RequestOrigin) => Promise<Result>) => {
    const device = await devices.getDeviceDetails();
    if (isLocationRequired)
      return send({device, location: await getCoordinates()});
    try {
      return await send({device, location: null});
    } catch (error) {
      if (getRefusalDetails(error)?.reason !== 'location_required') throw error;
      const coordinates = await getCoordinates();
      void refreshCallQuery('getCapabilities');
      if (!coordinates) throw error;
      return send({device, location: coordinates});
    }
  };
}
