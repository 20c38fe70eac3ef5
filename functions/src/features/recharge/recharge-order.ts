import type {RechargeSubscriber} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {type SaveMode, savePaidAccount} from '@server/access/saved-accounts';
import type {SubmittableOrder} from '@server/money/payments/execute';
import {requirePartner} from '@server/partners/lookup';

import {resolveSubscriber} from './subscriber';

export async function prepareRechargeOrder(
  context: CallContext,
  input: RechargeSubscriber & {amount_paise: number},
  saveMode: SaveMode,
): Promise<SubmittableOrder> {
  const partner = requirePartner(context.partners.recharge);
  const {subscriber, payload} = await resolveSubscriber(context, input);
  const {service, number, operatorId, circleId} = subscriber;
  return {
    amountPaise: input.amount_paise,
    operatorId,
    customerNumber: number,
    payload,
    submit: request => partner.submit({...request, ...subscriber}),
    onFirstResult: transaction =>
      savePaidAccount(context, transaction, {
        mode: saveMode,
        service,
        // A mobile keeps its number when it is ported.
        identity: service === 'dth' ? [operatorId, number] : number,
        details: {
          service,
          number,
          operator_id: operatorId,
          circle_id: circleId,
        },
        numbers: [number],
      }),
  };
}
