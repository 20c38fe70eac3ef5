import {useQuery} from '@tanstack/react-query';

import {useCallQuery} from '@api/useCall';
import {useDevices} from '@providers/devices.context';
import {hasIrisService} from '@services/fingerprint/scanner';

/** Whether the partner declares iris scans and this phone has a service for them. It reuses the setup that the AEPS screen loaded. */
export function useIsIrisAvailable(): boolean {
  const {fingerprint} = useDevices();
  const setup = useCallQuery(
    'getAepsSetup',
    {},
    {isSaved: true, staleTime: Infinity},
  ).data;
  const isDeclared = setup?.steps.aeps_iris ?? false;
  const isInstalled = useQuery({
    queryKey: ['iris-service'],
    queryFn: () => hasIrisService(fingerprint),
    enabled: isDeclared,
  }).data;
  return isDeclared && isInstalled === true;
}
