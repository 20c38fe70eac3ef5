import {fetchExisting} from '@server/db/collection';
import type {TransferRefunds} from '@server/partners/transfer.partner';

import {
  partnerRecordsCollection,
  setPartnerStatus,
  type StandInContext,
} from './network';
import {isPartnerOtpValid, sendPartnerOtp} from './partner-otp';

export function createStandInRefunds(context: StandInContext): TransferRefunds {
  const {db} = context;

  async function readRemitterMobile(reference: string): Promise<string> {
    const {remitter_mobile} = await fetchExisting(
      partnerRecordsCollection(db).doc(reference),
    );
    if (!remitter_mobile)
      throw new Error(`Reference ${reference} is not a transfer`);
    return remitter_mobile;
  }

  return {
    sendOtp: async ({reference}) =>
      sendPartnerOtp(context, await readRemitterMobile(reference)),

    async releaseRefund({reference, otp}) {
      const isAccepted = await isPartnerOtpValid(context, otp);
      if (isAccepted) await setPartnerStatus(db, reference, 'reversed');
      return {isAccepted};
    },
  };
}
