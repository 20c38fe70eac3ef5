/** An example adapter for Eko's public API description. It has run only against `../server`. */
import {createHash, timingSafeEqual} from 'node:crypto';

import {createAeps} from './aeps';
import {createBills} from './bills';
import {createClient} from './client';
import {createEnrolment} from './enrolment';
import {createPayouts} from './payouts';
import {createTransfers} from './transfers';

const REQUIRED_STEPS = {
  agent_enrolment: true,
  agent_ekyc: true,
  agent_daily_fingerprint: true,
  agent_location: false,
  aeps_customer_mobile: true,
  aeps_otp_above_paise: 500_000,
  remitter_id_document: false,
  remitter_ekyc: true,
  remitter_limit: true,
  beneficiary_mobile: true,
  transfer_otp: true,
  scanner_options: {
    ekyc: {wadh: 'E0jzJ/P8UopUHAieZn8CKqS4WPMi5ZSYXgfnlfkWjrc='},
  },
};

function computeDigest(text) {
  return createHash('sha256').update(String(text)).digest();
}

/** Eko documents no signature for its callback, so the registered URL carries a secret `token`. */
function createWebhook({callbackToken}) {
  return {
    async readReference({query, rawBody}) {
      const isAuthentic = timingSafeEqual(
        computeDigest(query.token),
        computeDigest(callbackToken),
      );
      return isAuthentic ? JSON.parse(rawBody.toString()).client_ref_id : null;
    },
  };
}

export function createEkoPartners(settings) {
  const client = createClient(settings);
  return {
    banking: {
      getRequiredSteps: async () => REQUIRED_STEPS,
      enrolment: createEnrolment(client),
      aeps: createAeps(client),
      transfers: createTransfers(client),
    },
    bills: createBills(client),
    payouts: createPayouts(client),
    webhooks: [createWebhook(settings)],
  };
}
