import type {EnrolmentPartner} from '@server/partners/enrolment.partner';
import type {RemitterRegistry} from '@server/partners/transfer.partner';

import {generateDigits, type StandInContext} from './network';
import {isPartnerOtpValid, sendPartnerOtp} from './partner-otp';
import {definePartnerSwitch} from './switches';

export const SAMPLE_REMAINING_PAISE = 300_000;

const readNextEnrolment = definePartnerSwitch('next_enrolment', [
  'accepted',
  'rejected',
]);
const readNextFingerprint = definePartnerSwitch('next_ekyc_fingerprint', [
  'match',
  'mismatch',
]);

export function createStandInEnrolment(
  context: StandInContext,
): EnrolmentPartner {
  const {db} = context;
  return {
    id: 'sample-bank',
    sendEkycOtp: ({agent}) => sendPartnerOtp(context, agent.mobile),
    completeEkyc: async ({agent}) => ({
      isVerified: (await readNextFingerprint(db, agent.id)) === 'match',
    }),

    async enrolAgent({agent}) {
      const isAccepted = (await readNextEnrolment(db, agent.id)) === 'accepted';
      return {agentCode: isAccepted ? `SAMPLE${generateDigits(8)}` : null};
    },

    async verifyEkycOtp({otp}) {
      const isValid = await isPartnerOtpValid(context, otp);
      return {ekycReference: isValid ? `SAMPLE${generateDigits(10)}` : null};
    },
  };
}

export function createStandInRemitters(
  context: StandInContext,
): RemitterRegistry {
  const {db} = context;
  const verifiedRemitters = db.collection('devVerifiedRemitters');
  return {
    getProfile: async ({remitter}) => ({
      needsEkyc: !(await verifiedRemitters.doc(remitter.mobile).get()).exists,
      remainingPaise: SAMPLE_REMAINING_PAISE,
    }),

    async startEkyc({agent, remitter}) {
      if ((await readNextFingerprint(db, agent.id)) === 'mismatch')
        return {status: 'rejected'};
      const {otpReference} = await sendPartnerOtp(context, remitter.mobile);
      return {status: 'otp_sent', otpReference};
    },

    async confirmEkyc({remitter, otp}) {
      const isAccepted = await isPartnerOtpValid(context, otp);
      if (isAccepted)
        await verifiedRemitters.doc(remitter.mobile).set(remitter);
      return {isAccepted};
    },
  };
}
