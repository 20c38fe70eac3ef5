import type {Firestore} from 'firebase-admin/firestore';

import type {CommissionSlab, Service} from '@contract';
import {fetchAll} from '@server/db/collection';
import {slabsCollection} from '@server/db/collections';
import {fetchBusinessSettings} from '@server/db/settings';

/** What an admin has set for one service. */
export interface ServiceTerms {
  isPaused: boolean;
  slabs: CommissionSlab[];
}

export async function fetchServiceTerms(
  db: Firestore,
  service: Service,
): Promise<ServiceTerms> {
  const [settings, slabs] = await Promise.all([
    fetchBusinessSettings(db),
    fetchAll(slabsCollection(db).where('service', '==', service)),
  ]);
  return {isPaused: settings.paused_services.includes(service), slabs};
}
