import pMap from 'p-map';

import {DEV_HOST} from '@dev/environment';
import {
  partnerRecordsCollection,
  setPartnerStatus,
} from '@dev/partners/network';
import {readLatestOtp} from '@dev/partners/sms';
import {setPartnerSwitch} from '@dev/partners/switches';
import {createSampleUser} from '@dev/seed/sample-user';
import {seedSlabs} from '@dev/seed/slabs';
import {fetchAll} from '@server/db/collection';
import {invokeCall} from '@server/invoke-call';
import {SCHEDULED_JOBS} from '@server/jobs';
import {checkWallet} from '@server/money/books/check-wallet';

/** A snapshot of every document in the project. */
export async function fetchAllDocuments(db) {
  const queries = [
    ...(await db.listCollections()),
    db.collectionGroup('messages'),
  ];
  const results = await Promise.all(queries.map(query => query.get()));
  return results.flatMap(({docs}) => docs);
}

/** Every path and value that Khidki stores, as text. Stand-ins' `dev…` collections are excluded. */
async function dumpFirestore(db) {
  return (await fetchAllDocuments(db))
    .filter(({ref}) => !ref.path.startsWith('dev'))
    .map(snapshot => `${snapshot.ref.path} ${JSON.stringify(snapshot.data())}`)
    .sort()
    .join('\n');
}

/** Checks every wallet's whole history. */
export async function listBooksViolations(db) {
  const {docs} = await db.collection('wallets').select().get();
  return (
    await pMap(docs, ({id}) => checkWallet(db, id, 0), {concurrency: 8})
  ).flat();
}

/** Direct access to the server under test, for both server and browser tests. */
export function createServerHelpers(dependencies) {
  const {db} = dependencies;
  const readDocument = async path => (await db.doc(path).get()).data();
  return {
    ...dependencies,
    dependencies,
    createUser: (options = {}) => createSampleUser(dependencies, options),
    seedSlabs: () => seedSlabs(db),
    /** Calls with explicit token claims; `undefined` claims call anonymously. */
    callAs: (claims, name, data = {}) =>
      invokeCall(dependencies, name, {claims, ipAddress: DEV_HOST, data}),
    runJob: name => SCHEDULED_JOBS[name].run(dependencies),
    setPartnerSwitch: (user, name, value) =>
      setPartnerSwitch(db, name, value, user.id),
    setPartnerStatus: (transaction, status) =>
      setPartnerStatus(db, transaction.reference, status),
    listPartnerRecords: user =>
      fetchAll(partnerRecordsCollection(db).where('agent_id', '==', user.id)),
    readOtp: mobile => readLatestOtp(db, mobile),
    readDocument,
    readBalance: async user =>
      (await readDocument(`wallets/${user.id}`)).balance_paise,
    listLedger: async user =>
      (
        await fetchAll(db.collection('ledger').where('user_id', '==', user.id))
      ).sort((left, right) => left.seq - right.seq),
    /** Newest first. */
    listTransactions: user =>
      fetchAll(
        db
          .collection('transactions')
          .where('user_id', '==', user.id)
          .orderBy('created_at', 'desc'),
      ),
    listBooksViolations: () => listBooksViolations(db),
    dumpFirestore: () => dumpFirestore(db),
  };
}
