import type {Firestore, Timestamp} from 'firebase-admin/firestore';

import {
  addPrivateRates,
  type FullSlab,
  getDistributorRate,
  getSlabId,
  type Service,
  splitSlab,
} from '@contract';

import {slabsCollection} from './collections';
import type {Commit} from './commit';
import {
  distributorRatesCollection,
  slabRatesCollection,
} from './earnings.collections';

function isUpdatedAfter(
  {updateTime}: {updateTime?: Timestamp},
  readTime: Timestamp,
): boolean {
  return updateTime !== undefined && updateTime.valueOf() > readTime.valueOf();
}

/** The slabs of `service` with their private rates. It reads again if an edit committed between its two reads. */
export async function fetchFullSlabs(
  db: Firestore,
  service: Service,
): Promise<FullSlab[]> {
  const [slabs, rates] = await Promise.all([
    slabsCollection(db).where('service', '==', service).get(),
    slabRatesCollection(db).doc(service).get(),
  ]);
  const isInconsistent =
    isUpdatedAfter(rates, slabs.readTime) ||
    slabs.docs.some(slab => isUpdatedAfter(slab, rates.readTime));
  if (isInconsistent) return fetchFullSlabs(db, service);
  return slabs.docs.map(slab => addPrivateRates(slab.data(), rates.data()));
}

/** Replaces both rate documents of `service` with the rates of `slabs`, which must be all of its slabs. */
export async function writePrivateRates(
  commit: Commit,
  service: Service,
  slabs: FullSlab[],
): Promise<void> {
  const adminRef = slabRatesCollection(commit.db).doc(service);
  const distributorRef = distributorRatesCollection(commit.db).doc(service);
  const buildDocument = <Rates>(getRates: (slab: FullSlab) => Rates) => ({
    service,
    slabs: Object.fromEntries(
      slabs.map(slab => [getSlabId(slab), getRates(slab)]),
    ),
  });
  await commit.preload(adminRef, distributorRef);
  commit.set(
    adminRef,
    buildDocument(slab => splitSlab(slab).privateRates),
  );
  commit.set(distributorRef, buildDocument(getDistributorRate));
}
