import {createServerHelpers} from '@test/support/server-helpers';

import {ignoreExpectedFailure} from './fault-injection';

const CALLS_PER_ROUND = 4;

/** Few orders, so that each gets several calls, before and after its result changes. */
const ORDER_STRIDE = 8;
const RECENT_ORDER_COUNT = 6;

/** Sends reports, answers and undos in any order, each for any status, and records the accepted ones in the model. */
export async function runCashCalls(
  {model, agents, clock, dependencies},
  random,
) {
  const {drawers} = model;
  const findAgent = ({userId}) => agents.find(({id}) => id === userId);
  const orders = [...model.orders.values()]
    .filter((_, index) => index % ORDER_STRIDE === 0)
    .filter(
      order => order.wasAccepted && order.amountPaise > 0 && findAgent(order),
    )
    .slice(-RECENT_ORDER_COUNT);
  if (orders.length === 0) return;

  // A fixed time, so that the model knows the day of each call.
  const time = clock.now();
  const {callAs} = createServerHelpers({
    ...dependencies,
    clock: {now: () => time},
  });
  for (let index = 0; index < CALLS_PER_ROUND; index++) {
    const order = random.pickItem(orders);
    const status = random.pickItem(['success', 'pending', 'failed']);
    const lastAnswer = drawers.lastAnswers.get(order.id);
    const sendCall = (name, input) =>
      ignoreExpectedFailure(
        callAs(findAgent(order).claims, name, {
          transaction_id: order.id,
          ...input,
        }),
      );

    if (lastAnswer && random.getBoolean(0.4)) {
      if (await sendCall('undoCashAnswer', {acknowledged_at: lastAnswer.time}))
        drawers.undoAnswer(order, time);
    } else if (random.getBoolean(0.4)) {
      if (await sendCall('reportCash', {status}))
        drawers.recordReport(order, status, time);
    } else if (await sendCall('acknowledgeTransaction', {status})) {
      drawers.recordAnswer(order, status, time);
    }
  }
}
