import type {Firestore} from 'firebase-admin/firestore';

import {
  type FullSlab,
  getSlabId,
  type Rate,
  type Service,
  SERVICES,
  splitSlab,
} from '@contract';
import {slabsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  distributorRatesCollection,
  slabRatesCollection,
} from '@server/db/earnings.collections';
import {writePrivateRates} from '@server/db/slabs';

/** Flat paise, or a percentage. */
type SampleRate = number | `${number}%`;

type SlabRow = [
  service: Service,
  minPaise: number,
  maxPaise: number,
  commission: SampleRate,
  distributorShare: SampleRate,
  partnerRate: SampleRate,
];

const SAMPLE_SLABS: SlabRow[] = [
  ['aeps_cw', 10_000, 300_000, '0.4%', '0.03%', '0.48%'],
  ['aeps_cw', 300_001, 1_000_000, 1300, 100, 1450],
  ['aeps_cd', 10_000, 1_000_000, '0.1%', '0.01%', '0.14%'],
  ['aeps_ms', 0, 0, 75, 10, 100],
  ['dmt', 10_000, 100_000, 300, 50, -400],
  ['dmt', 100_001, 300_000, '0.5%', '0.05%', -400],
  ['dmt', 300_001, 500_000, '0.7%', '0.05%', -400],
  ['matm', 10_000, 300_000, '0.32%', '0.03%', '0.42%'],
  ['matm', 300_001, 1_000_000, 960, 100, 1250],
  ['recharge', 1000, 4_999_900, '2%', '0.3%', '2.6%'],
  ['dth', 1000, 4_999_900, '2.5%', '0.3%', '3.2%'],
  ['bill', 100, 4_999_900, 120, 20, 200],
  ['pan', 100, 100_000, 1000, 200, 1500],
];

function parseRate(rate: SampleRate): Rate {
  return typeof rate === 'number'
    ? {type: 'flat', value: rate}
    : {type: 'percent', value: parseFloat(rate)};
}

function buildSlab([
  service,
  min_paise,
  max_paise,
  commission,
  distributorShare,
  partnerRate,
]: SlabRow): FullSlab {
  const distributor = parseRate(distributorShare);
  const partner = parseRate(partnerRate);
  return {
    service,
    min_paise,
    max_paise,
    ...parseRate(commission),
    distributor_type: distributor.type,
    distributor_value: distributor.value,
    partner_type: partner.type,
    partner_value: partner.value,
  };
}

export function seedSlabs(db: Firestore): Promise<void> {
  const slabs = SAMPLE_SLABS.map(buildSlab);
  const getRef = (slab: FullSlab) => slabsCollection(db).doc(getSlabId(slab));
  return commitAtomically({db, clock: Date}, async commit => {
    await commit.preload(
      ...slabs.map(getRef),
      ...SERVICES.map(service => slabRatesCollection(db).doc(service)),
      ...SERVICES.map(service => distributorRatesCollection(db).doc(service)),
    );
    for (const service of SERVICES)
      await writePrivateRates(
        commit,
        service,
        slabs.filter(slab => slab.service === service),
      );
    for (const slab of slabs)
      commit.set(getRef(slab), splitSlab(slab).publicSlab);
  });
}
