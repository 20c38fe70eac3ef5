import type {Handler} from '@server/access/handlers';
import {executeTransaction} from '@server/money/payments/execute';
import {requirePartner} from '@server/partners/lookup';
import {resolveRequestOrigin} from '@server/partners/request-origin';
import {fetchStepsIfEnrolled} from '@server/partners/required-steps';

import {isAwaitingCardAnswer} from './card-decision';

export const matmTxn: Handler<'matmTxn'> = async (context, input) => {
  const {card, amount_paise: amountPaise} = input;
  const lastFourDigits = card.masked_number.slice(-4);
  let issuerResponse: string | null = null;

  const transaction = await executeTransaction(context, {
    service: 'matm',
    clientRef: input.client_ref,
    businessFields: [lastFourDigits, amountPaise],
    async prepareOrder() {
      const cards = requirePartner(context.partners.banking?.cards);
      const steps = await fetchStepsIfEnrolled(context, 'matm');
      const origin = resolveRequestOrigin(context, steps, input);
      return {
        amountPaise,
        customerNumber: lastFourDigits,
        payload: {},
        async submit(request) {
          const authorization = await cards.authorize({
            ...request,
            card,
            ...origin,
          });
          if (authorization.status === 'failed') return authorization;
          if (authorization.status !== 'authorized') return {status: 'pending'};
          issuerResponse = authorization.issuerResponse;
          const {providerRef, payload} = authorization;
          return {status: 'pending', providerRef, payload};
        },
      };
    },
  });
  return {
    transaction,
    issuer_response: isAwaitingCardAnswer(transaction) ? issuerResponse : null,
  };
};
