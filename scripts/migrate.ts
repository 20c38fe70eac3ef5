import {parseArgs} from 'node:util';

import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {migrateDatabase} from './migration/migrate-database';

const USAGE = `Takes a database to the current format, using Application Default Credentials.
npm run migrate -- --project ID [--dry-run]`;

async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {
      project: {type: 'string'},
      'dry-run': {type: 'boolean', default: false},
    },
  });
  if (!values.project) {
    console.error(USAGE);
    process.exitCode = 1;
    return;
  }
  // An emulator needs no credentials, so the SDK must not search the network for any.
  if (process.env.FIRESTORE_EMULATOR_HOST)
    process.env.METADATA_SERVER_DETECTION = 'none';

  const app = initializeApp({projectId: values.project});
  try {
    await migrateDatabase({
      db: getFirestore(app),
      clock: Date,
      isDryRun: values['dry-run'],
      log: console.log,
    });
  } finally {
    await deleteApp(app);
  }
}

main().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
