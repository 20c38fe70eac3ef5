import {useIsOnline} from '@api/online';
import {useCallQuery} from '@api/useCall';
import {HOUR_MS, type RechargeService} from '@contract';

/** The operators of `service` and the circles. Both are empty until loaded, so the form renders offline. */
export function useCatalogue(service: RechargeService) {
  const isOnline = useIsOnline();
  const {data, error, isLoading, refetch} = useCallQuery(
    'getRechargeCatalogue',
    {},
    {isSaved: true, staleTime: HOUR_MS},
  );
  return {
    operators: (data?.operators ?? []).filter(
      operator => operator.service === service,
    ),
    circles: data?.circles ?? [],
    isLoading,
    isLoaded: data !== undefined,
    /** `null` offline, which the screen's own banner explains. */
    error: isOnline && !data ? error : null,
    refetch,
  };
}
