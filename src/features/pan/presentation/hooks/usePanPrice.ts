import type {Loadable} from '@api/query-client';
import {useLiveList} from '@api/useLive';
import {commissionFor, findSlab} from '@contract';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';

import {getPanSlabsSource} from '../../data/pan.sources';

export interface PanPrice {
  feePaise: number;
  marginPaise: number;
}

/** The live fee and the agent's margin, which the server caps at the fee. */
export function usePanPrice(): Loadable<PanPrice> {
  const settings = useBusinessSettings();
  const slabs = useLiveList(getPanSlabsSource());
  if (!settings.data) return {...settings, data: undefined};
  if (!slabs.data) return {...slabs, data: undefined};
  const feePaise = settings.data.pan_fee_paise;
  const commissionPaise = commissionFor(
    feePaise,
    findSlab(slabs.data, feePaise),
  );
  return {
    ...slabs,
    data: {feePaise, marginPaise: Math.min(commissionPaise, feePaise)},
  };
}
