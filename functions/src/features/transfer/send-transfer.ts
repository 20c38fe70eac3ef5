import {computeTransferCharge} from '@contract';
import type {PrefetchingHandler} from '@server/access/handlers';
import {beneficiariesCollection} from '@server/db/transfer.collections';
import {executeTransaction} from '@server/money/payments/execute';
import {
  fetchServiceTerms,
  type ServiceTerms,
} from '@server/money/payments/service-terms';
import {requirePartner} from '@server/partners/lookup';
import {resolveRequestOrigin} from '@server/partners/request-origin';
import {fetchStepsIfEnrolled} from '@server/partners/required-steps';

import {
  fetchPartyRecords,
  type PartyRecords,
  requireParties,
  toPartnerParties,
} from './parties';
import {prepareParties} from './prepare-parties';
import {checkTransferOtp} from './transfer-otp';

export const sendTransfer: PrefetchingHandler<
  'sendTransfer',
  [PartyRecords, ServiceTerms]
> = {
  prefetch: (context, input) =>
    Promise.all([
      fetchPartyRecords(context, input.beneficiary_id),
      fetchServiceTerms(context.db, 'dmt'),
    ]),

  async handle(context, input, [partyRecords, terms]) {
    const transaction = await executeTransaction(context, {
      service: 'dmt',
      clientRef: input.client_ref,
      businessFields: [input.beneficiary_id, input.amount_paise, input.mode],
      terms,
      async prepareOrder() {
        const transfers = requirePartner(context.partners.banking?.transfers);
        const steps = await fetchStepsIfEnrolled(context, 'dmt');
        const origin = resolveRequestOrigin(context, steps, input);
        const storedParties = requireParties(partyRecords);
        const parties = await prepareParties(
          context,
          steps,
          storedParties,
          input.amount_paise,
        );
        const {partnerOtp, onReserve} = await checkTransferOtp(
          context,
          steps,
          parties,
          input,
        );
        const {remitter, beneficiary} = parties;
        const beneficiaryRef = beneficiariesCollection(context.db).doc(
          beneficiary.id,
        );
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
          preloadRefs: [beneficiaryRef],
          async onReserve(commit, reserved) {
            // Refuses if the beneficiary was deleted after the prefetch.
            await commit.getExisting(beneficiaryRef);
            await onReserve?.(commit, reserved);
          },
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
  },
};
