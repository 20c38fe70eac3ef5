import type {Firestore} from 'firebase-admin/firestore';

import type {FullSlab, Service} from '@contract';
import {fetchBusinessSettings} from '@server/db/settings';
import {fetchFullSlabs} from '@server/db/slabs';

/** What an admin has set for one service. */
export interface ServiceTerms {
  isPaused: boolean;
  slabs: FullSlab[];
}

export async function fetchServiceTerms(
  db: Firestore,
  service: Service,
): Promise<ServiceTerms> {
  const [settings, slabs] = await Promise.all([
    fetchBusinessSettings(db),
    fetchFullSlabs(db, service),
  ]);
  return {isPaused: settings.paused_services.includes(service), slabs};
}
