import {useQuery} from '@tanstack/react-query';

import type {Coordinates} from '@contract';
import {useDevices} from '@providers/devices.context';

import {useCapabilities} from '../business/useCapabilities';

/**
 * Returns the getter of the `location` and `device` of a transfer or card withdrawal.
 * The location is requested only if the partner declares it, and is fetched in advance.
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

  return async () => ({
    location: isLocationRequired ? await getCoordinates() : null,
    device: await devices.getDeviceDetails(),
  });
}
