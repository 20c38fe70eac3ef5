import {ACCOUNT_CALLS} from './account-calls';
import {BACK_OFFICE_CALLS} from './back-office-calls';
import {COMPANY_CALLS} from './company-calls';
import {DUES_CALLS} from './dues-calls';
import {EARNINGS_CALLS} from './earnings-calls';
import {IDENTITY_CALLS} from './identity-calls';
import {IMPORT_CALLS} from './import-calls';
import {PARTNER_CALLS} from './partner-calls';
import {PAYOUT_CALLS} from './payout-calls';
import {RISK_CALLS} from './risk-calls';
import {SAVED_ACCOUNT_CALLS} from './saved-account-calls';
import {SERVICE_CALLS} from './service-calls';
import {TAX_CALLS} from './tax-calls';

const DEFAULT_CALLER_NAMES = {
  distributors: 'distributor',
  managers: 'distributor',
  admins: 'admin',
};

/**
 * Every callable, written without reference to the contract's `access` values:
 * - `audience`: who may call it.
 * - `buildInput(fixture)`: an input with which it succeeds, optional fields included.
 * - `callerName`: the user of the fixture who sends that input.
 *
 * A callable has one row for each variant of its input.
 */
export const CALL_TABLE = [
  ...ACCOUNT_CALLS,
  ...SERVICE_CALLS,
  ...SAVED_ACCOUNT_CALLS,
  ...PARTNER_CALLS,
  ...BACK_OFFICE_CALLS,
  ...EARNINGS_CALLS,
  ...COMPANY_CALLS,
  ...RISK_CALLS,
  ...IDENTITY_CALLS,
  ...IMPORT_CALLS,
  ...DUES_CALLS,
  ...TAX_CALLS,
  ...PAYOUT_CALLS,
].map(([name, audience, buildInput, callerName]) => ({
  name,
  audience,
  buildInput: buildInput ?? (() => ({})),
  callerName: callerName ?? DEFAULT_CALLER_NAMES[audience] ?? 'owner',
}));

/** The first row of the callable `name`. */
export function getCallRow(name) {
  const row = CALL_TABLE.find(candidate => candidate.name === name);
  if (!row) throw new Error(`CALL_TABLE has no row for callable "${name}"`);
  return row;
}
