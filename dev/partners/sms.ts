import type {Firestore} from 'firebase-admin/firestore';

import {defineCollection} from '@server/db/collection';
import type {
  BillConfirmationMessage,
  NoticePurpose,
  OtpPurpose,
  SmsPartner,
} from '@server/partners/sms.partner';

import type {StandInContext} from './network';

export interface SmsMessage {
  mobile: string;
  purpose: OtpPurpose | NoticePurpose | 'partner' | 'receipt';
  /** Empty in a notice or a receipt. */
  code: string;
  text?: string;
  sent_at: number;
}

/** `devSms/{mobile}`: the latest message on each stand-in phone. */
export const smsCollection = defineCollection<SmsMessage>('devSms');

/** Apart from `devSms`, so that a confirmation never replaces an unread OTP. */
export const billSmsCollection =
  defineCollection<BillConfirmationMessage>('devBillSms');

export async function readLatestOtp(
  db: Firestore,
  mobile: string,
): Promise<string | undefined> {
  return (await smsCollection(db).doc(mobile).get()).data()?.code;
}

export function createStandInSms({db, clock}: StandInContext): SmsPartner {
  async function deliverMessage(message: Omit<SmsMessage, 'sent_at'>) {
    await smsCollection(db)
      .doc(message.mobile)
      .set({...message, sent_at: clock.now()});
  }
  return {
    async sendBillConfirmation(message) {
      await billSmsCollection(db).add(message);
    },
    async sendReceipt({mobile, text}) {
      // Its own document, so that it never replaces an unread OTP.
      await smsCollection(db).doc(`${mobile}-receipt`).set({
        mobile,
        purpose: 'receipt',
        code: '',
        text,
        sent_at: clock.now(),
      });
    },
    sendOtp: deliverMessage,
    sendNotice: notice => deliverMessage({...notice, code: ''}),
  };
}
