import type {Firestore} from 'firebase-admin/firestore';

import type {CommissionSlab, Service} from '@contract';
import {slabsCollection} from '@server/db/collections';

type SlabRow = [
  service: Service,
  minPaise: number,
  maxPaise: number,
  type: CommissionSlab['type'],
  value: number,
];

const SAMPLE_SLABS: SlabRow[] = [
  ['aeps_cw', 10_000, 300_000, 'percent', 0.4],
  ['aeps_cw', 300_001, 1_000_000, 'flat', 1300],
  ['aeps_ms', 0, 0, 'flat', 75],
  ['dmt', 10_000, 100_000, 'flat', 300],
  ['dmt', 100_001, 300_000, 'percent', 0.5],
  ['dmt', 300_001, 500_000, 'percent', 0.7],
  ['matm', 10_000, 300_000, 'percent', 0.32],
  ['matm', 300_001, 1_000_000, 'flat', 960],
  ['recharge', 1000, 4_999_900, 'percent', 2],
  ['dth', 1000, 4_999_900, 'percent', 2.5],
  ['bill', 100, 4_999_900, 'flat', 120],
  ['pan', 100, 100_000, 'flat', 1000],
];

export async function seedSlabs(db: Firestore): Promise<void> {
  const batch = db.batch();
  for (const [service, min_paise, max_paise, type, value] of SAMPLE_SLABS) {
    batch.set(slabsCollection(db).doc(`${service}_${min_paise}`), {
      service,
      min_paise,
      max_paise,
      type,
      value,
    });
  }
  await batch.commit();
}
