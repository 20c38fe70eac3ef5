import {rechargeAmountSchema, type rechargeCalls} from '@contract';
import type {
  Handler,
  Handlers,
  PrefetchingHandler,
} from '@server/access/handlers';
import {runWithSavedDetails} from '@server/access/saved-accounts';
import {
  executeTransaction,
  type PrefetchedOrder,
  prefetchOrder,
} from '@server/money/payments/execute';
import {requirePartner, runLookup} from '@server/partners/lookup';
import {toPartnerAgent} from '@server/partners/money.partner';

import {prepareRechargeOrder} from './recharge-order';
import {getRechargeCatalogue, resolveSubscriber} from './subscriber';

const MAX_PLAN_COUNT = 300;

const listRechargePlans: Handler<'listRechargePlans'> = async (
  context,
  input,
) => {
  const partner = requirePartner(context.partners.recharge);
  const {subscriber} = await resolveSubscriber(context, input);
  const plans = await runLookup('recharge.listPlans', () =>
    partner.listPlans({...subscriber, agent: toPartnerAgent(context.caller)}),
  );
  const payablePlans = plans.filter(
    plan => rechargeAmountSchema.safeParse(plan.amount_paise).success,
  );
  return {plans: payablePlans.slice(0, MAX_PLAN_COUNT)};
};

const recharge: PrefetchingHandler<'recharge', PrefetchedOrder> = {
  prefetch: (context, input) =>
    prefetchOrder(
      context,
      input.service,
      prepareRechargeOrder(
        context,
        input,
        input.save_account ? 'create' : 'none',
      ),
    ),

  async handle(context, input, prefetched) {
    const transaction = await executeTransaction(context, {
      service: input.service,
      clientRef: input.client_ref,
      businessFields: [
        input.number,
        input.operator_id,
        input.circle_id ?? null,
        input.amount_paise,
      ],
      ...prefetched,
    });
    return {transaction};
  },
};

const rechargeSavedAccount: PrefetchingHandler<
  'rechargeSavedAccount',
  PrefetchedOrder
> = {
  prefetch: (context, {service, account_id, amount_paise}) =>
    prefetchOrder(
      context,
      service,
      runWithSavedDetails(context, service, account_id, details =>
        prepareRechargeOrder(context, {...details, amount_paise}, 'refresh'),
      ),
    ),

  async handle(
    context,
    {service, account_id, client_ref, amount_paise},
    prefetched,
  ) {
    const transaction = await executeTransaction(context, {
      service,
      clientRef: client_ref,
      businessFields: [account_id, amount_paise],
      ...prefetched,
    });
    return {transaction};
  },
};

export const rechargeHandlers: Handlers<typeof rechargeCalls> = {
  getRechargeCatalogue,

  async detectOperator({partners, caller}, {number}) {
    const partner = requirePartner(partners.recharge);
    const detection = await runLookup('recharge.detectOperator', () =>
      partner.detectOperator({agent: toPartnerAgent(caller), number}),
    );
    return {detection};
  },

  listRechargePlans,

  listSavedAccountPlans: (context, {service, account_id}) =>
    runWithSavedDetails(context, service, account_id, details =>
      listRechargePlans(context, details),
    ),

  recharge,
  rechargeSavedAccount,
};
