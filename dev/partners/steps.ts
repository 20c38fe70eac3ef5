import type {Firestore} from 'firebase-admin/firestore';

import type {PartnerSteps} from '@contract';

import {definePartnerSwitch} from './switches';

const OTP_THRESHOLD_PAISE = 500_000;

const readDeclaredStep = definePartnerSwitch('partner_steps', [
  'none',
  'all',
  'agent_daily_fingerprint',
  'aeps_customer_mobile',
  'aeps_otp',
  'remitter_id_document',
  'transfer_otp',
  'agent_location',
]);

export async function readStandInSteps(
  db: Firestore,
  agentId: string,
): Promise<PartnerSteps> {
  const declared = await readDeclaredStep(db, agentId);
  const isDeclared = (step: typeof declared) =>
    declared === 'all' || declared === step;
  return {
    agent_daily_fingerprint: isDeclared('agent_daily_fingerprint'),
    aeps_customer_mobile: isDeclared('aeps_customer_mobile'),
    aeps_otp_above_paise: isDeclared('aeps_otp') ? OTP_THRESHOLD_PAISE : null,
    remitter_id_document: isDeclared('remitter_id_document'),
    transfer_otp: isDeclared('transfer_otp'),
    agent_location: isDeclared('agent_location'),
  };
}
