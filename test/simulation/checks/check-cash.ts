import {computeCash} from '../model/drawers';

export function* checkCashRecords({model, stored, paidOrders}) {
  const paidIds = new Set(paidOrders.map(({id}) => id));
  for (const {id, cash_paise, needs_follow_up} of stored.transactions) {
    const order = model.orders.get(id);
    if (!order?.amountPaise) continue;
    const expectedPaise = model.drawers.cashByOrder.get(id) ?? null;
    if (cash_paise !== expectedPaise)
      yield `cash: ${id} has ${cash_paise}, expected ${expectedPaise}`;
    const settledPaise = computeCash(
      order,
      paidIds.has(id) ? 'success' : 'failed',
    );
    if (needs_follow_up !== (expectedPaise !== settledPaise))
      yield `unfinished: ${id} has needs_follow_up ${needs_follow_up}`;
  }
}

/** Compares the Day close of each day on which an agent's cash moved with the model's drawer. */
export async function listDrawerViolations({model, agents}) {
  const violations = [];
  for (const [key, expectedPaise] of model.drawers.changesByDay) {
    const [userId, day] = key.split('/');
    const agent = agents.find(({id}) => id === userId);
    const {drawer_change_paise} = await agent.call('getDayClose', {day});
    if (drawer_change_paise !== expectedPaise)
      violations.push(
        `drawer: ${key} has ${drawer_change_paise}, expected ${expectedPaise}`,
      );
  }
  return violations;
}
