import path from 'node:path';

import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {setGlobalOptions} from 'firebase-functions/options';
import {defineSecret} from 'firebase-functions/params';
import {onInit} from 'firebase-functions/v2/core';

import {PIN_HASH_COST} from './access/pin';
import {createFunctions, type WarmInstanceCounts} from './server';

const MIN_HASH_KEY_LENGTH = 32;

/** For example `{api: 1, verifyPin: 1}`; see docs/deploying.md. */
const WARM_INSTANCE_COUNTS: WarmInstanceCounts = {};

const hashKey = defineSecret('KHIDKI_HASH_KEY');
setGlobalOptions({secrets: [hashKey]});
onInit(() => {
  if (hashKey.value().length < MIN_HASH_KEY_LENGTH) {
    throw new Error(
      `Secret KHIDKI_HASH_KEY must have at least ${MIN_HASH_KEY_LENGTH} characters`,
    );
  }
});

initializeApp();

module.exports = createFunctions(
  {
    db: getFirestore(),
    auth: getAuth(),
    clock: Date,
    secrets: {getHashKey: () => hashKey.value()},
    pinHashCost: PIN_HASH_COST,
    // The operator's partner adapters go here; see docs/partners.md.
    partners: {},
    fontDirectory: path.join(__dirname, 'fonts'),
  },
  WARM_INSTANCE_COUNTS,
);
