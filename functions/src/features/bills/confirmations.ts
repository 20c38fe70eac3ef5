import {
  DAY_MS,
  isOpenStatus,
  MINUTE_MS,
  SECOND_MS,
  type Transaction,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {decryptText, type EncryptedText} from '@server/core/encryption';
import {logError} from '@server/core/logging';
import {
  type BillConfirmation,
  billConfirmationsCollection,
} from '@server/db/bills.collections';
import {fetchExisting} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {pollDueRecords} from '@server/db/poll-due-records';
import {requirePartner, runLookup} from '@server/partners/lookup';

/** The mobile is kept this long, so that a late result is confirmed too. */
const CONFIRMATION_LIFETIME_MS = 7 * DAY_MS;
const RETRY_DELAY_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 3;
const RUN_BUDGET_MS = 50 * SECOND_MS;
const CONCURRENCY = 25;

/** Records, in the reserve commit, where to send the result of `transaction`. */
export function createConfirmation(
  commit: Commit,
  {id, user_id}: Transaction,
  encryptedMobile: EncryptedText,
): void {
  commit.set(billConfirmationsCollection(commit.db).doc(id), {
    id,
    user_id,
    encrypted_mobile: encryptedMobile,
    attempt_count: 0,
    next_check_at: null,
    delete_at: new Date(commit.now + CONFIRMATION_LIFETIME_MS),
  });
}

/** Queues the SMS in the commit that sets a result, so that the payment never waits for it. */
export async function queueConfirmation(
  commit: Commit,
  {id, status}: Transaction,
): Promise<void> {
  const ref = billConfirmationsCollection(commit.db).doc(id);
  if (!isOpenStatus(status) && (await commit.get(ref)))
    commit.update(ref, {attempt_count: 0, next_check_at: commit.now});
}

/** Applies `changes` and returns true, unless another run or a newer result has rescheduled `confirmation`. */
function updateUnlessRescheduled(
  dependencies: ServerDependencies,
  {id, next_check_at}: BillConfirmation,
  changes: Partial<BillConfirmation>,
): Promise<boolean> {
  return commitAtomically(dependencies, async commit => {
    const ref = billConfirmationsCollection(commit.db).doc(id);
    if ((await commit.get(ref))?.next_check_at !== next_check_at) return false;
    commit.update(ref, changes);
    return true;
  });
}

async function sendConfirmation(
  dependencies: ServerDependencies,
  confirmation: BillConfirmation,
): Promise<void> {
  const {db, clock, partners, secrets} = dependencies;
  const attemptCount = confirmation.attempt_count + 1;
  const retry = {
    attempt_count: attemptCount,
    next_check_at:
      attemptCount < MAX_ATTEMPT_COUNT ? clock.now() + RETRY_DELAY_MS : null,
  };
  if (!(await updateUnlessRescheduled(dependencies, confirmation, retry)))
    return;

  const sms = requirePartner(partners.sms);
  const transaction = await fetchExisting(
    transactionsCollection(db).doc(confirmation.id),
  );
  await runLookup('sms.sendBillConfirmation', () =>
    sms.sendBillConfirmation({
      mobile: decryptText(secrets, confirmation.encrypted_mobile),
      isPaid: transaction.status === 'success',
      billerName: transaction.payload.biller_name ?? '',
      customerRef: transaction.customer_ref,
      amountPaise: transaction.amount_paise,
      feePaise: transaction.charge_paise,
      reference: transaction.payload.bill_reference ?? transaction.reference,
      createdAt: transaction.created_at,
    }),
  );
  await updateUnlessRescheduled(
    dependencies,
    {...confirmation, ...retry},
    {next_check_at: null},
  );
}

export function sendDueBillConfirmations(
  dependencies: ServerDependencies,
): Promise<void> {
  return pollDueRecords(dependencies.clock, {
    queries: [billConfirmationsCollection(dependencies.db)],
    budgetMs: RUN_BUDGET_MS,
    concurrency: CONCURRENCY,
    checkRecord: confirmation => sendConfirmation(dependencies, confirmation),
    onError: (error, {id}) =>
      logError('bill_confirmation_failed', error, {transaction_id: id}),
  });
}
