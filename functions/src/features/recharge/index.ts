import {rechargeAmountSchema, type rechargeCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {executeTransaction} from '@server/money/payments/execute';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent} from '@server/partners/money.partner';

import {getRechargeCatalogue, resolveSubscriber} from './subscriber';

const MAX_PLAN_COUNT = 300;

export const rechargeHandlers: Handlers<typeof rechargeCalls> = {
  getRechargeCatalogue,

  async detectOperator({partners, caller}, {number}) {
    const partner = requirePartner(partners.recharge);
    const detection = await runLookup('recharge.detectOperator', () =>
      partner.detectOperator({agent: toPartnerAgent(caller), number}),
    );
    return {detection};
  },

  async listRechargePlans(context, input) {
    const partner = requirePartner(context.partners.recharge);
    const {subscriber} = await resolveSubscriber(context, input);
    const plans = await runLookup('recharge.listPlans', () =>
      partner.listPlans({...subscriber, agent: toPartnerAgent(context.caller)}),
    );
    const payablePlans = plans.filter(
      plan => rechargeAmountSchema.safeParse(plan.amount_paise).success,
    );
    return {plans: payablePlans.slice(0, MAX_PLAN_COUNT)};
  },

  async recharge(context, input) {
    const transaction = await executeTransaction(context, {
      service: input.service,
      clientRef: input.client_ref,
      businessFields: [
        input.number,
        input.operator_id,
        input.circle_id ?? null,
        input.amount_paise,
      ],
      async prepareOrder() {
        const partner = requirePartner(context.partners.recharge);
        const {subscriber, payload} = await resolveSubscriber(context, input);
        return {
          amountPaise: input.amount_paise,
          operatorId: subscriber.operatorId,
          customerNumber: subscriber.number,
          payload,
          submit: request => partner.submit({...request, ...subscriber}),
        };
      },
    });
    return {transaction};
  },
};
