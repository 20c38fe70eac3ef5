import {AEPS_WITHDRAWAL_SERVICE} from './aeps';
import type {ServiceDescriptor} from './descriptor';

/** Aadhaar cash deposit: the agent collects cash, and the wallet pays it into the customer's account. */
export const AEPS_DEPOSIT_SERVICE = {
  ...AEPS_WITHDRAWAL_SERVICE,
  walletEffect: 'debit',
  requiresPin: true,
} as const satisfies ServiceDescriptor;
