import {buildConfirmation} from '@dev/seed/wallet.seed';
import {PIN_HASH_COST} from '@server/access/pin';

import {migrateDatabase} from '../../scripts/migration/migrate-database';
// The lasting documents that the handlers of commit cac199e wrote for the records named in `ids`.
import {documents, ids} from '../server/fixtures/format-1.json';
import {createServerHelpers} from './server-helpers';
import {setUpTestServer} from './test-server';

/** Gives each test of a file an unmigrated copy of the format 1 fixture. */
export function setUpFormat1Server() {
  const server = setUpTestServer();

  beforeEach(async () => {
    const batch = server.db.batch();
    for (const [path, data] of Object.entries(documents))
      batch.set(server.db.doc(path), data);
    await batch.commit();
    server.clock.set('2027-03-10T13:00:00+05:30');
  });

  /** Returns the lines that the migration logged. */
  async function runMigration(options = {}) {
    const lines = [];
    await migrateDatabase({
      ...server,
      isDryRun: false,
      log: line => lines.push(line),
      ...options,
    });
    return lines;
  }

  /** Calls as the fixture's `agent` or `admin`, with their PIN. */
  function callAs(role, name, input = {}) {
    const claims = {
      uid: ids[role],
      auth_time: 0,
      pin_epoch: 0,
      admin: role === 'admin',
    };
    const productionCostServer = createServerHelpers({
      ...server.dependencies,
      pinHashCost: PIN_HASH_COST,
    });
    return productionCostServer.callAs(claims, name, {
      ...buildConfirmation({pin: '2580'}),
      ...input,
    });
  }

  return {server, runMigration, callAs};
}
