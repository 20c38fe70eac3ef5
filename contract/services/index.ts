import {AEPS_ENQUIRY_SERVICE, AEPS_WITHDRAWAL_SERVICE} from './aeps';
import {AEPS_DEPOSIT_SERVICE} from './aeps-deposit';
import {BILL_SERVICE} from './bills';
import type {ServiceDescriptor, WalletEffect} from './descriptor';
import {MICRO_ATM_SERVICE} from './micro-atm';
import {PAN_SERVICE} from './pan';
import {RECHARGE_SERVICE} from './recharge';
import {TRANSFER_SERVICE} from './transfer';

/** The services of `aepsTxn`, in the order of the form's tabs. */
export const AEPS_SERVICES = [
  'aeps_cw',
  'aeps_cd',
  'aeps_be',
  'aeps_ms',
] as const;
export type AepsService = (typeof AEPS_SERVICES)[number];

export const SERVICES = [
  ...AEPS_SERVICES,
  'dmt',
  'matm',
  'recharge',
  'dth',
  'bill',
  'pan',
] as const;
export type Service = (typeof SERVICES)[number];

export const SERVICE_DESCRIPTORS: Record<Service, ServiceDescriptor> = {
  aeps_cw: AEPS_WITHDRAWAL_SERVICE,
  aeps_cd: AEPS_DEPOSIT_SERVICE,
  aeps_be: AEPS_ENQUIRY_SERVICE,
  aeps_ms: AEPS_ENQUIRY_SERVICE,
  dmt: TRANSFER_SERVICE,
  matm: MICRO_ATM_SERVICE,
  recharge: RECHARGE_SERVICE,
  dth: RECHARGE_SERVICE,
  bill: BILL_SERVICE,
  pan: PAN_SERVICE,
};

export function getWalletEffect(service: Service): WalletEffect {
  return SERVICE_DESCRIPTORS[service].walletEffect;
}

/** Amount plus charge: the cash that crosses the counter. */
export function getTotalPaise(price: {
  amount_paise: number;
  charge_paise: number;
}): number {
  return price.amount_paise + price.charge_paise;
}

export type {ServiceDescriptor};
