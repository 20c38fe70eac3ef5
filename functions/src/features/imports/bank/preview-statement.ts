import {
  addDays,
  getIstDayStart,
  istDay,
  splitIntoBatches,
  type TopupRequest,
} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {
  bankBalancesCollection,
  getBankAccountId,
} from '@server/db/bank.collections';
import {createConverter, fetchAll} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {topupsCollection} from '@server/db/wallet.collections';
import {recordCreditReferences} from '@server/money/credit-references';

import {CreditIndex, NEAR_DAY_COUNT} from './credit-index';
import {matchTopups} from './match-topups';
import {
  type BankStatement,
  getPreviousBalance,
  readStatement,
} from './read-statement';

const CREDITS_PER_COMMIT = 400;

const TOPUP_FIELDS: (keyof TopupRequest)[] = [
  'id',
  'user_id',
  'requester',
  'amount_paise',
  'utr',
  'qr',
  'status',
  'bank_credit_id',
  'created_at',
];

/** A request for cash or on credit has neither a UTR nor a QR, and never reaches the bank. */
function isPaidByBank({utr, qr}: TopupRequest): boolean {
  return utr !== null || qr !== null;
}

/** The caller's waiting top-ups, and the approved ones that a credit since `firstDay` may have paid. */
async function fetchTopups({db, caller}: CallContext, firstDay: string) {
  const query = topupsCollection(db)
    .where('approver_id', '==', caller.role === 'admin' ? null : caller.id)
    .select(...TOPUP_FIELDS)
    .withConverter(createConverter<TopupRequest>());
  // In this order, a top-up that is approved between the two reads still takes its credit.
  const pending = await fetchAll(
    query.where('status', '==', 'pending').orderBy('created_at'),
  );
  const decided = await fetchAll(
    query
      .where(
        'decided_at',
        '>=',
        getIstDayStart(addDays(firstDay, -NEAR_DAY_COUNT)),
      )
      .orderBy('decided_at', 'desc'),
  );
  return {
    pending: pending.filter(isPaidByBank),
    approved: decided.filter(
      topup => topup.status === 'approved' && isPaidByBank(topup),
    ),
  };
}

/** Records the closing balance, unless a newer statement's is recorded. */
function recordClosingBalance(
  context: CallContext,
  {entries, totals: {closing_paise, last_day: day}}: BankStatement,
): Promise<void> {
  return commitAtomically(context, async commit => {
    // A future day would outrank every true statement until then.
    if (closing_paise === null || day > istDay(commit.now)) return;
    const ref = bankBalancesCollection(commit.db).doc(
      getBankAccountId(context.caller),
    );
    const stored = await commit.get(ref);
    // Of two statements that end on one day, the newer continues from the other's balance.
    const isNewer =
      !stored ||
      stored.day < day ||
      entries.some(
        entry =>
          entry.day === stored.day &&
          getPreviousBalance(entry) === stored.closing_paise,
      );
    if (isNewer) commit.set(ref, {closing_paise, day});
  });
}

export const previewBankStatement: Handler<'previewBankStatement'> = async (
  context,
  {base64},
) => {
  const statement = await readStatement(base64);
  const {pending, approved} = await fetchTopups(
    context,
    statement.totals.first_day,
  );
  await recordClosingBalance(context, statement);
  const index = new CreditIndex(context.secrets, statement.entries);
  const credits = index.listQuotableCredits(pending, approved);
  for (const batch of splitIntoBatches(credits, CREDITS_PER_COMMIT))
    await commitAtomically(context, commit =>
      recordCreditReferences(context, commit, batch),
    );
  return {...statement.totals, ...matchTopups(index, pending, approved)};
};
