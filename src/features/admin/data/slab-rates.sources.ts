import type {ListSource} from '@api/sources';
import type {PrivateRates, ServiceRates} from '@contract';

export const SLAB_RATES_SOURCE: ListSource<ServiceRates<PrivateRates>> = {
  path: 'slabRates',
};
