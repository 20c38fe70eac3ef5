import type {ListSource} from '@api/sources';
import type {Rate, ServiceRates} from '@contract';

export const DISTRIBUTOR_RATES_SOURCE: ListSource<ServiceRates<Rate>> = {
  path: 'distributorRates',
  isSaved: true,
};
