import {computeTransferCharge} from '@contract';
import type {Handler} from '@server/access/handlers';
import {executeTransaction} from '@server/money/execute';
import {requirePartner} from '@server/partners/lookup';
import {resolveRequestOrigin} from '@server/partners/request-origin';

import {fetchParties, toPartnerParties} from './parties';
import {checkTransferOtp} from './transfer-otp';

export const sendTransfer: Handler<'sendTransfer'> = async (context, input) => {
  const transaction = await executeTransaction(context, {
    service: 'dmt',
    clientRef: input.client_ref,
    businessFields: [input.beneficiary_id, input.amount_paise, input.mode],
    async prepareOrder() {
      const transfers = requirePartner(context.partners.banking?.transfers);
      const origin = await resolveRequestOrigin(context, input);
      const parties = await fetchParties(context, input.beneficiary_id);
      const {partnerOtp, onReserve} = await checkTransferOtp(
        context,
        parties,
        input,
      );
      const {remitter, beneficiary} = parties;
      return {
        amountPaise: input.amount_paise,
        chargePaise: computeTransferCharge(input.amount_paise),
        customerNumber: beneficiary.account_no,
        remitterId: remitter.id,
        payload: {
          remitter_name: remitter.name,
          beneficiary_name: beneficiary.name,
          bank_name: beneficiary.bank_name,
          ifsc: beneficiary.ifsc,
          transfer_mode: input.mode,
        },
        onReserve,
        submit: request =>
          transfers.submit({
            ...request,
            ...toPartnerParties(parties),
            mode: input.mode,
            ...origin,
            otp: partnerOtp,
          }),
      };
    },
  });
  return {transaction};
};
