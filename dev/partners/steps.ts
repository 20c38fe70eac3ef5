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
  'aeps_iris',
  'remitter_id_document',
  'transfer_otp',
  'agent_location',
]);

const readOnboardingStep = definePartnerSwitch('partner_onboarding', [
  'none',
  'all',
  'agent_enrolment',
  'agent_ekyc',
  'remitter_ekyc',
  'remitter_limit',
  'beneficiary_mobile',
]);

export async function readStandInSteps(
  db: Firestore,
  agentId: string,
): Promise<PartnerSteps> {
  const [declared, onboarding] = await Promise.all([
    readDeclaredStep(db, agentId),
    readOnboardingStep(db, agentId),
  ]);
  const isOnboardingStep = (step: typeof onboarding) =>
    onboarding === 'all' || onboarding === step;
  const isDeclared = (step: typeof declared) =>
    declared === 'all' || declared === step;
  return {
    agent_daily_fingerprint: isDeclared('agent_daily_fingerprint'),
    aeps_customer_mobile: isDeclared('aeps_customer_mobile'),
    aeps_otp_above_paise: isDeclared('aeps_otp') ? OTP_THRESHOLD_PAISE : null,
    aeps_iris: isDeclared('aeps_iris'),
    remitter_id_document: isDeclared('remitter_id_document'),
    transfer_otp: isDeclared('transfer_otp'),
    agent_location: isDeclared('agent_location'),
    agent_enrolment: isOnboardingStep('agent_enrolment'),
    agent_ekyc: isOnboardingStep('agent_ekyc'),
    remitter_ekyc: isOnboardingStep('remitter_ekyc'),
    remitter_limit: isOnboardingStep('remitter_limit'),
    beneficiary_mobile: isOnboardingStep('beneficiary_mobile'),
    scanner_options: {ekyc: {wadh: 'U0FNUExF'}},
  };
}
