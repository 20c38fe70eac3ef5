import {fetchAll} from '@server/db/collection';

import {addTerms, listEarningsMovements} from '../model/earnings';
import {
  computeAccountBalances,
  listMovements,
  listPaidOrders,
} from '../model/expected-books';
import {computeTaxAccounts, listTaxMovements} from '../model/tax';
import {
  checkAccounts,
  checkAllowances,
  checkTotalsByCause,
  checkTotalsByPeriod,
  checkWallets,
} from './check-amounts';
import {checkCashRecords, listDrawerViolations} from './check-cash';
import {checkDues} from './check-dues';
import {checkDailyPayments, checkEarningsTotals} from './check-earnings';
import {checkPayoutLimits, checkPayouts} from './check-payouts';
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
  'ledger',
  'dues',
  'duesEntries',
  'journalTotals',
  'transactionTerms',
  'earnings',
  'earningsTotals',
  'retailerEarnings',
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
  checkPayouts,
  checkPayoutLimits,
  checkAccounts,
  checkWallets,
  checkTotalsByCause,
  checkTotalsByPeriod,
  checkAllowances,
  checkCashRecords,
  checkDues,
  checkEarningsTotals,
  checkDailyPayments,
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
  model.recordInstantPayouts(network.records, stored.payouts);
  const paidOrders = addTerms(
    listPaidOrders(model, network.records, stored.transactions),
    stored.transactionTerms,
  );
  const movements = [
    ...listMovements(model, paidOrders),
    ...listTaxMovements(computeTaxAccounts(model, stored.ledger)),
    ...listEarningsMovements(model, paidOrders, stored.earnings),
  ];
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
