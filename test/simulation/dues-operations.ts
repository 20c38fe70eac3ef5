import {
  buildCollectionInput,
  buildRepaymentInput,
  buildSendInput,
} from '@dev/seed/dues.seed';

/** A collection or a repayment of `amountPaise`, which may exceed the dues. */
export function prepareDuesPayment({world, agent}, amountPaise, isRepayment) {
  const {distributor, model} = world;
  const pair = {distributor, retailer: agent};
  const input = isRepayment
    ? buildRepaymentInput(pair, amountPaise)
    : buildCollectionInput(pair, amountPaise);
  return async () => {
    if (isRepayment) {
      await agent.call('repayDues', input);
      model.recordMovement(input.client_ref, {
        cause: 'repayment',
        from: `agent:${agent.id}`,
        to: `agent:${distributor.id}`,
        amountPaise,
      });
    } else {
      await distributor.call('collectDues', input);
    }
    model.duesChanges.set(input.client_ref, [agent.id, -amountPaise]);
  };
}

export function prepareFunding({world, agent}, amountPaise, terms) {
  const {distributor, model} = world;
  const input = buildSendInput(
    {distributor, retailer: agent},
    amountPaise,
    terms,
  );
  return async () => {
    await distributor.call('sendToRetailer', input);
    model.recordMovement(input.client_ref, {
      cause: 'topup',
      from: `agent:${distributor.id}`,
      to: `agent:${agent.id}`,
      amountPaise,
    });
    if (terms === 'credit')
      model.duesChanges.set(input.client_ref, [agent.id, amountPaise]);
  };
}

/** The distributor sends money, and some of the retailer's dues are then paid. See `WALLET_OPERATIONS`. */
export const DISTRIBUTOR_FUNDING = {
  faultKinds: ['deletion_during_call'],
  commitCount: 4,
  async prepare(context) {
    const {random} = context;
    const terms = random.pickItem(['cash', 'credit', 'credit']);
    const amountPaise = random.getInteger(100, 4000) * 100;
    return {
      invoke: prepareFunding(context, amountPaise, terms),
      invokeSecondStep: prepareDuesPayment(
        context,
        random.getInteger(1, amountPaise),
        random.getBoolean(0.5),
      ),
    };
  },
};
