import type {Loadable} from '@api/query-client';
import {useLiveList} from '@api/useLive';
import {addPrivateRates, type FullSlab} from '@contract';
import {useSlabs} from '@shared/slabs/useSlabs';

import {SLAB_RATES_SOURCE} from '../../data/slab-rates.sources';

/** The data of `useSlabs`, with the rates that only admins read. */
export function useFullSlabs(): Loadable<FullSlab[]> {
  const slabs = useSlabs();
  const {data: allRates, ...ratesState} = useLiveList(SLAB_RATES_SOURCE);
  if (!slabs.data) return {...slabs, data: undefined};
  if (!allRates) return {...ratesState, data: undefined};
  return {
    ...slabs,
    data: slabs.data.map(slab =>
      addPrivateRates(
        slab,
        allRates.find(({service}) => service === slab.service),
      ),
    ),
  };
}
