import {defineCollection} from '@server/db/collection';
import type {PartnerOtp} from '@server/partners/money.partner';

import {generateDigits, type StandInContext} from './network';
import {smsCollection} from './sms';

/** Unlike Khidki's own six digits, as at some real partners. */
const OTP_LENGTH = 4;

const partnerOtpsCollection = defineCollection<{code: string}>(
  'devPartnerOtps',
);

/** Delivers an OTP that a stand-in partner issues and checks itself. */
export async function sendPartnerOtp(
  {db, clock}: StandInContext,
  mobile: string,
): Promise<{otpReference: string}> {
  const code = generateDigits(OTP_LENGTH);
  const {id} = await partnerOtpsCollection(db).add({code});
  await smsCollection(db)
    .doc(mobile)
    .set({mobile, purpose: 'partner', code, sent_at: clock.now()});
  return {otpReference: id};
}

export async function isPartnerOtpValid(
  {db}: StandInContext,
  {code, reference}: PartnerOtp,
): Promise<boolean> {
  const {docs} = await partnerOtpsCollection(db)
    .where('code', '==', code)
    .get();
  return docs.some(({id}) => id === reference);
}
