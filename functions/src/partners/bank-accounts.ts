import bankNamesByCode from 'ifsc/src/banknames.json';

import {normalizeLine, personNameSchema, type User} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {Refusal} from '@server/core/refusal';

import {requirePartner, runLookup} from './lookup';
import {toPartnerAgent} from './money.partner';
import type {BankAccount} from './transfer.partner';

const BANK_CODE_LENGTH = 4;
const MAX_ACCOUNT_NAME_LENGTH = 80;

/** The bank that the first four letters of `ifsc` identify. The branch is not checked. */
export function findBankName(ifsc: string): string | null {
  const bankNames: Record<string, string> = bankNamesByCode;
  return bankNames[ifsc.slice(0, BANK_CODE_LENGTH)] ?? null;
}

/** Like `findBankName`, but refuses on field `ifsc` if there is no such bank. */
export function requireBankName(ifsc: string): string {
  const bankName = findBankName(ifsc);
  if (!bankName)
    throw new Refusal('invalid_input', {field: 'ifsc', code: 'ifsc_unknown'});
  return bankName;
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
  requireBankName(account.ifsc);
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
  if (result.status !== 'found') return null;
  const boundedName = normalizeLine(result.name).slice(
    0,
    MAX_ACCOUNT_NAME_LENGTH,
  );
  return personNameSchema.safeParse(boundedName).data ?? null;
}
