import type {z} from 'zod';

import type {CallDefinition, ResultType} from './call-definition';
import {adminCalls} from './features/admin';
import {aepsCalls} from './features/aeps';
import {authCalls} from './features/auth';
import {billsCalls} from './features/bills';
import {booksCalls} from './features/books';
import {cashCalls} from './features/cash';
import {certificateCalls} from './features/certificate';
import {checkoutCalls} from './features/checkout';
import {companyCalls} from './features/company';
import {couponsCalls} from './features/coupons';
import {deletionCalls} from './features/deletion';
import {downlineCalls} from './features/downline';
import {duesCalls} from './features/dues';
import {earningsCalls} from './features/earnings';
import {identityCalls} from './features/identity';
import {importsCalls} from './features/imports';
import {microAtmCalls} from './features/micro-atm';
import {panCalls} from './features/pan';
import {partnerStepCalls} from './features/partner-steps';
import {payoutsCalls} from './features/payouts';
import {photosCalls} from './features/photos';
import {profileCalls} from './features/profile';
import {receiptsCalls} from './features/receipts';
import {rechargeCalls} from './features/recharge';
import {reportsCalls} from './features/reports';
import {riskCalls} from './features/risk';
import {savedAccountsCalls} from './features/saved-accounts';
import {supportCalls} from './features/support';
import {sweepCalls} from './features/sweep';
import {taxCalls} from './features/tax';
import {topupsCalls} from './features/topups';
import {transferCalls} from './features/transfer';

/** Every callable. It types the server's handlers and the app's caller. */
export const CALLS = {
  ...adminCalls,
  ...aepsCalls,
  ...authCalls,
  ...billsCalls,
  ...booksCalls,
  ...cashCalls,
  ...certificateCalls,
  ...checkoutCalls,
  ...companyCalls,
  ...couponsCalls,
  ...deletionCalls,
  ...downlineCalls,
  ...duesCalls,
  ...identityCalls,
  ...earningsCalls,
  ...importsCalls,
  ...microAtmCalls,
  ...panCalls,
  ...partnerStepCalls,
  ...payoutsCalls,
  ...photosCalls,
  ...profileCalls,
  ...receiptsCalls,
  ...rechargeCalls,
  ...reportsCalls,
  ...riskCalls,
  ...savedAccountsCalls,
  ...supportCalls,
  ...sweepCalls,
  ...taxCalls,
  ...topupsCalls,
  ...transferCalls,
};

export type CallName = keyof typeof CALLS;
export const CALL_NAMES = Object.keys(CALLS) as CallName[];

/** What the app sends. */
export type CallInput<Name extends CallName> = z.input<
  (typeof CALLS)[Name]['input']
>;

/** What a handler receives, after validation and normalisation. */
export type ParsedInput<Name extends CallName> = z.output<
  (typeof CALLS)[Name]['input']
>;

export type CallResult<Name extends CallName> =
  (typeof CALLS)[Name]['result'] extends ResultType<infer Result>
    ? Result
    : never;

export function getCallDefinition(name: CallName): CallDefinition {
  return CALLS[name];
}
