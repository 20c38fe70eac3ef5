import './disable-metadata-detection';

import {randomUUID} from 'node:crypto';

import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {PIN_HASH_COST} from '@server/access/pin';
import type {Clock, ServerDependencies} from '@server/core/dependencies';

import {DEV_PROJECT_ID} from '../environment';
import {createStandInPartners} from '../partners';

interface DevOptions {
  projectId?: string;
  clock?: Clock;
  fontDirectory?: string;
  pinHashCost?: number;
}

/** Server dependencies on the emulators, with stand-in partners and a public hash key. */
export function createDevDependencies({
  projectId = DEV_PROJECT_ID,
  clock = Date,
  fontDirectory = 'assets/fonts',
  pinHashCost = PIN_HASH_COST,
}: DevOptions = {}): ServerDependencies {
  const app = initializeApp({projectId}, randomUUID());
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    clock,
    secrets: {getHashKey: () => 'development-hash-key'},
    pinHashCost,
    partners: createStandInPartners(db, clock),
    fontDirectory,
  };
}
