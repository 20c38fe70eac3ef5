import type {Firestore} from 'firebase-admin/firestore';

import type {BusinessSettings, FullSlab, Service} from '@contract';
import {fetchBusinessSettings} from '@server/db/settings';
import {fetchFullSlabs} from '@server/db/slabs';

/** The business settings, and the slabs of one service. */
export interface ServiceTerms {
  settings: BusinessSettings;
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
  return {settings, slabs};
}
