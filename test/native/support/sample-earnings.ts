import {getEarningsTotalsId, getIstMonth} from '@contract';

const period = getIstMonth(Date.now());
const totalsId = getEarningsTotalsId('distributor', period);
const sums = {count: 3, volume_paise: 300_000, share_paise: 150};

/** Documents by collection path. */
export const EARNINGS_COLLECTIONS = {
  distributorRates: [],
  earnings: [{id: 'distributor', user_id: 'distributor', balance_paise: 50}],
  earningsTotals: [
    {id: totalsId, user_id: 'distributor', period, services: {dmt: sums}},
  ],
  retailerEarnings: [
    {
      ...sums,
      id: `${totalsId}_retailer`,
      user_id: 'distributor',
      period,
      retailer_id: 'retailer',
      name: 'Sample Retailer',
      shop_name: 'Sample Store',
    },
  ],
  slabRates: [],
};
