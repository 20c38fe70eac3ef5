import type {Firestore, Timestamp} from 'firebase-admin/firestore';

import {addPrivateRates, type FullSlab, type Service} from '@contract';

import {slabsCollection} from './collections';
import {slabRatesCollection} from './earnings.collections';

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
