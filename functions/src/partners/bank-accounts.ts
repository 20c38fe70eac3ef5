import {normalizeLine, personNameSchema, type User} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';

import {findSuccessorBankName, lookUpIfsc} from './ifsc-directory';
import {requirePartner, runLookup} from './lookup';
import {toPartnerAgent} from './money.partner';
import type {BankAccount} from './transfer.partner';

const MAX_ACCOUNT_NAME_LENGTH = 80;

export function assertBankNotMerged(ifsc: string): void {
  const bank_name = findSuccessorBankName(ifsc);
  if (bank_name)
    throw new Refusal('invalid_input', {
      field: 'ifsc',
      code: 'ifsc_merged',
      bank_name,
    });
}

/** The bank of `ifsc`. Refuses on field `ifsc` if there is no such bank, or if it has merged. */
export async function requireBankName(ifsc: string): Promise<string> {
  assertBankNotMerged(ifsc);
  const {bank_name} = await lookUpIfsc(ifsc);
  if (!bank_name)
    throw new Refusal('invalid_input', {field: 'ifsc', code: 'ifsc_unknown'});
  return bank_name;
}

/** For an account without a successful name check. The list lags, so such a check overrides it. */
export async function assertListedBranch(ifsc: string): Promise<void> {
  if ((await lookUpIfsc(ifsc)).status !== 'listed')
    throw new Refusal('invalid_input', {field: 'ifsc', code: 'ifsc_unlisted'});
}

/**
 * The name that the bank holds for `account`, or `null` if that bank gives none.
 * Refuses on field `ifsc` or `account_no` if the bank or the account does not exist.
 * The partner charges for each check, so the callable needs an `hourlyLimit`.
 */
export async function checkAccountName(
  {partners}: ServerDependencies,
  agent: User,
  account: BankAccount,
): Promise<string | null> {
  await requireBankName(account.ifsc);
  const transfers = requirePartner(partners.banking?.transfers);
  const result = await runLookup('transfers.checkAccountName', () =>
    transfers.checkAccountName({...account, agent: toPartnerAgent(agent)}),
  );
  if (result.status === 'invalid_account') {
    throw new Refusal('invalid_input', {
      field: 'account_no',
      code: 'account_not_found',
    });
  }
  if (result.status !== 'found') {
    await assertListedBranch(account.ifsc);
    return null;
  }
  const boundedName = normalizeLine(result.name).slice(
    0,
    MAX_ACCOUNT_NAME_LENGTH,
  );
  return personNameSchema.safeParse(boundedName).data ?? null;
}
