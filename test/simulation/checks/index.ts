import {fetchAll} from '@server/db/collection';

import {
  computeAccountBalances,
  listMovements,
  listPaidOrders,
} from '../model/expected-books';
import {
  checkAccounts,
  checkAllowances,
  checkTotalsByCause,
  checkTotalsByPeriod,
  checkWallets,
} from './check-amounts';
import {checkCashRecords, listDrawerViolations} from './check-cash';
import {
  checkOrders,
  checkPanApplications,
  checkPartnerRecords,
  checkStatuses,
  checkTransitionCounts,
} from './check-transactions';

const COLLECTION_NAMES = [
  'wallets',
  'transactions',
  'journal',
  'journalTotals',
  'remitters',
  'panApplications',
  'topups',
  'coupons',
  'payouts',
];

/** Each takes the state that `listViolations` builds, and yields `{invariant}: {details}` for each violation. */
const CHECKS = [
  checkStatuses,
  checkTransitionCounts,
  checkOrders,
  checkPartnerRecords,
  checkPanApplications,
  checkAccounts,
  checkWallets,
  checkTotalsByCause,
  checkTotalsByPeriod,
  checkAllowances,
  checkCashRecords,
];

/** The stored documents, by collection name. */
export async function readCollections(db) {
  return Object.fromEntries(
    await Promise.all(
      COLLECTION_NAMES.map(async name => [
        name,
        await fetchAll(db.collection(name)),
      ]),
    ),
  );
}

/** Describes every violated invariant of a settled world, whose documents are `stored`. */
export async function listViolations(world, stored) {
  const {model, network} = world;
  const paidOrders = listPaidOrders(
    model,
    network.records,
    stored.transactions,
  );
  const movements = listMovements(model, paidOrders);
  const balances = computeAccountBalances(model, movements);
  const state = {model, network, stored, paidOrders, movements, balances};
  return [
    ...CHECKS.flatMap(check => [...check(state)]),
    ...(await listDrawerViolations(world)),
    ...(await world.listBooksViolations()).map(
      ({kind, path}) => `books check: ${kind} at ${path}`,
    ),
  ];
}
