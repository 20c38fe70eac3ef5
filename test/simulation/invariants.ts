import {isOpenStatus, getWalletEffect} from '@contract';
import {fetchAll} from '@server/db/collection';
import {checkBooks} from '@server/money/books/check-books';

const COLLECTION_NAMES = [
  'wallets',
  'transactions',
  'topups',
  'coupons',
  'payouts',
  'adjustments',
  'devPartnerRecords',
];

async function readCollections(db) {
  return Object.fromEntries(
    await Promise.all(
      COLLECTION_NAMES.map(async name => [
        name,
        await fetchAll(db.collection(name)),
      ]),
    ),
  );
}

/** Each balance, from the partners' own records and the back office's decisions. It reads no ledger entry or transaction status. */
function computeExpectedBalances(
  openingBalances,
  {transactions, topups, coupons, payouts, adjustments, devPartnerRecords},
) {
  const balances = new Map(openingBalances);
  const addAmount = (userId, amountPaise) =>
    balances.set(userId, balances.get(userId) + amountPaise);
  const transactionsByReference = new Map(
    transactions.map(transaction => [transaction.reference, transaction]),
  );

  for (const {reference, agent_id, amount_paise} of devPartnerRecords.filter(
    ({status}) => status === 'success',
  )) {
    const transaction = transactionsByReference.get(reference);
    // A record without a transaction is a paid QR top-up.
    const isDebit =
      transaction && getWalletEffect(transaction.service) === 'debit';
    addAmount(
      agent_id,
      (isDebit ? -amount_paise - transaction.charge_paise : amount_paise) +
        (transaction?.commission_paise ?? 0),
    );
  }
  for (const topup of topups.filter(
    ({mode, status}) => mode === 'manual' && status === 'approved',
  )) {
    addAmount(topup.user_id, topup.amount_paise);
    if (topup.approver_id) addAmount(topup.approver_id, -topup.amount_paise);
  }
  for (const coupon of coupons.filter(({status}) => status === 'redeemed'))
    addAmount(coupon.assigned_to, coupon.value_paise);
  for (const payout of payouts.filter(({status}) => status === 'paid'))
    addAmount(payout.user_id, -payout.amount_paise);
  for (const {user_id, type, amount_paise} of adjustments.filter(
    ({transaction_id}) => transaction_id === null,
  )) {
    addAmount(user_id, type === 'credit' ? amount_paise : -amount_paise);
  }
  return balances;
}

/** Returns a description of every violated invariant of a settled world. */
export async function listViolations(world) {
  const collections = await readCollections(world.db);
  const expectedBalances = computeExpectedBalances(
    world.openingBalances,
    collections,
  );
  const violations = (await checkBooks(world.db, 0)).violations.map(
    ({kind, path}) => `books check, ${kind}: ${path}`,
  );

  for (const {
    user_id,
    balance_paise,
    open_item_count,
    closure,
  } of collections.wallets) {
    const expectedPaise = expectedBalances.get(user_id);
    if (balance_paise !== expectedPaise)
      violations.push(
        `balance differs from the partners' records: ${user_id} has ${balance_paise}, expected ${expectedPaise}`,
      );
    if (balance_paise < 0) violations.push(`negative balance: ${user_id}`);
    if (open_item_count !== 0) violations.push(`open items remain: ${user_id}`);
    if (closure === 'closed' && balance_paise !== 0)
      violations.push(`money in a closed wallet: ${user_id}`);
  }
  const pendingReferences = new Set(
    collections.devPartnerRecords
      .filter(({status}) => status === 'pending')
      .map(({reference}) => reference),
  );
  for (const {id, reference, status, in_review} of collections.transactions) {
    if (pendingReferences.has(reference))
      violations.push(`still pending at the partner: ${reference}`);
    if (isOpenStatus(status) || in_review)
      violations.push(`unsettled transaction: ${id}`);
    if (world.network.submitCounts.get(reference) > 1)
      violations.push(`reference submitted twice: ${reference}`);
    if (world.deniedTransactionIds.has(id))
      violations.push(
        `transaction ran after it was reported as not sent: ${id}`,
      );
  }
  return violations;
}
