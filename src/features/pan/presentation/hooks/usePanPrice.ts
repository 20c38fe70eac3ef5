import type {Loadable} from '@api/query-client';
import {commissionFor, findSlab} from '@contract';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {useSlabs} from '@shared/slabs/useSlabs';

export interface PanPrice {
  feePaise: number;
  marginPaise: number;
}

/** The live fee and the agent's margin, which the server caps at the fee. */
export function usePanPrice(): Loadable<PanPrice> {
  const settings = useBusinessSettings();
  const slabs = useSlabs();
  if (!settings.data) return {...settings, data: undefined};
  if (!slabs.data) return {...slabs, data: undefined};
  const feePaise = settings.data.pan_fee_paise;
  const panSlabs = slabs.data.filter(({service}) => service === 'pan');
  const commissionPaise = commissionFor(feePaise, findSlab(panSlabs, feePaise));
  return {
    ...slabs,
    data: {feePaise, marginPaise: Math.min(commissionPaise, feePaise)},
  };
}
