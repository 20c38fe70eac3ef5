import {formatDay} from './calendar';
import {addAmount} from './expected-books';
import {computeCharge, isPayment} from './prices';

/** The cash in the drawer for `order`, once the agent has acted on `status`. */
export function computeCash(order, status) {
  if (!isPayment(order))
    return status === 'success' ? 0 - order.amountPaise : 0;
  return status === 'failed' ? 0 : order.amountPaise + computeCharge(order);
}

/** The agents' drawers, from what they reported and answered. */
export class Drawers {
  /** By order id. Cash that is unknown has no entry. */
  cashByOrder = new Map();
  /** By `{user id}/{day}`. */
  changesByDay = new Map();
  /** By order id, the answer that can be undone. */
  lastAnswers = new Map();

  recordReport(order, status, time) {
    if (this.cashByOrder.get(order.id) === undefined)
      this.#setCash(order, computeCash(order, status), time);
  }

  recordAnswer(order, status, time) {
    const previousPaise = this.cashByOrder.get(order.id);
    if (previousPaise === computeCash(order, status)) return;
    this.lastAnswers.set(order.id, {previousPaise, time});
    this.#setCash(order, computeCash(order, status), time);
  }

  undoAnswer(order, time) {
    this.#setCash(order, this.lastAnswers.get(order.id).previousPaise, time);
    this.lastAnswers.delete(order.id);
  }

  #setCash({id, userId}, cashPaise, time) {
    const changePaise = (cashPaise ?? 0) - (this.cashByOrder.get(id) ?? 0);
    addAmount(this.changesByDay, `${userId}/${formatDay(time)}`, changePaise);
    this.cashByOrder.set(id, cashPaise);
  }
}
