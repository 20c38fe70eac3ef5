import {
  formatMaskedNumber,
  isFailedStatus,
  normalizeCode,
  type RefusalDetails,
  type SavedAccount,
  type SavedAccountService,
  type Transaction,
} from '@contract';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {
  fetchSavedAccounts,
  type SavedDetails,
  updateSavedAccounts,
} from '@server/db/saved-accounts';

import type {CallContext} from './handlers';

/** `create`: the customer has just consented. `refresh`: the payment was made from the saved account. */
export type SaveMode = 'create' | 'refresh' | 'none';

interface PaidAccount {
  mode: SaveMode;
  service: SavedAccountService;
  /** The values that make two accounts the same one. */
  identity: unknown;
  details: SavedDetails<SavedAccountService>;
  /** The account's own number first. */
  numbers: [string, ...string[]];
}

function buildSummary(
  id: string,
  accountNumber: string,
  {service, payload, customer_ref, amount_paise, created_at}: Transaction,
): SavedAccount {
  return {
    id,
    provider_name: payload.biller_name ?? payload.operator_name ?? '',
    customer_name: payload.customer_name ?? null,
    // A prepaid mobile has no customer name, and four digits alone would collide within a shop.
    masked_number:
      service === 'recharge'
        ? `${accountNumber.slice(0, 2)}XXXX${customer_ref}`
        : formatMaskedNumber(customer_ref),
    last_amount_paise: amount_paise,
    last_paid_at: created_at,
  };
}

/** Puts the account that `transaction` paid first in the caller's list, unless it failed. */
export async function savePaidAccount(
  context: CallContext,
  transaction: Transaction,
  {mode, service, identity, details, numbers}: PaidAccount,
): Promise<void> {
  if (mode === 'none' || isFailedStatus(transaction.status)) return;
  const {caller, secrets} = context;
  const id = computeKeyedHash(secrets, 'saved-account', [
    caller.id,
    service,
    identity,
  ]);
  await updateSavedAccounts(context, caller.id, service, accounts => {
    const previous = accounts.find(({summary}) => summary.id === id);
    const consentedAt =
      mode === 'create' ? transaction.created_at : previous?.consented_at;
    // The account was removed during its payment.
    if (consentedAt === undefined) return accounts;
    const account = {
      summary: buildSummary(id, numbers[0], transaction),
      details,
      search_numbers: numbers.map(normalizeCode),
      consented_at: consentedAt,
    };
    return [account, ...accounts.filter(other => other !== previous)];
  });
}

/** Runs `action` with the details of the caller's saved account. Refuses if the provider no longer accepts them. */
export async function runWithSavedDetails<
  Service extends SavedAccountService,
  Result,
>(
  context: CallContext,
  service: Service,
  accountId: string,
  action: (details: SavedDetails<Service>) => Promise<Result>,
): Promise<Result> {
  const accounts = await fetchSavedAccounts(
    context,
    context.caller.id,
    service,
  );
  const account = accounts.find(({summary}) => summary.id === accountId);
  if (!account) throw new Refusal('not_found');
  try {
    return await action(account.details as SavedDetails<Service>);
  } catch (error) {
    // The amount is the only input that the agent can correct.
    const isOutdated =
      error instanceof Refusal &&
      error.reason === 'invalid_input' &&
      (error.details as RefusalDetails).field !== 'amount_paise';
    throw isOutdated ? new Refusal('saved_account_outdated') : error;
  }
}
