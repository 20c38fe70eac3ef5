import {formatMonth} from './calendar';
import {Drawers} from './drawers';
import {Payouts} from './payouts';
import {
  computeCommission,
  computeTerms,
  INITIAL_SLABS,
  selectSlabs,
} from './prices';

/**
 * What the simulation requested and decided. Nothing in this directory may import
 * from the product, so that a defect in the engine cannot cancel out.
 */
export class Model {
  /** Service requests, by transaction id. */
  orders = new Map();
  /** Money that moved outside transactions, by a key that a repeated request shares. */
  movements = new Map();
  /** `[retailer id, signed paise]`, by the `client_ref` of the call that changed the dues. */
  duesChanges = new Map();
  /** Paise of commission from outside the app, by user id. */
  priorCommissions = new Map();
  deletedUserIds = new Set();
  /** By retailer id. */
  distributorIds = new Map();
  drawers = new Drawers();
  payouts = new Payouts();
  /** Holds both versions of a slab while it is being saved. */
  #slabs = new Set(INITIAL_SLABS);
  #runningCalls = new Set();
  #clock;

  constructor(clock) {
    this.#clock = clock;
  }

  addOrder({userId, clientRef, service, operatorId, amountPaise, remitterId}) {
    const order = {
      id: `${userId}_${clientRef}`,
      userId,
      clientRef,
      service,
      operatorId,
      amountPaise,
      remitterId,
      /** The commissions and months that were in effect at some time during its calls. */
      commissions: new Set(),
      months: new Set(),
      /** One result of `computeTerms` for each version of its slab. */
      candidateTerms: [],
      distributorId: this.distributorIds.get(userId),
      wasAccepted: false,
      wasReportedUnsent: false,
    };
    this.orders.set(order.id, order);
    return order;
  }

  /** Runs `call`, which may create the transaction of `order`. */
  async trackCall(order, call) {
    const runningCall = {order};
    this.#runningCalls.add(runningCall);
    order.months.add(formatMonth(this.#clock.now()));
    if (!this.findSlab(order)) order.commissions.add(0);
    for (const slab of this.#slabs) this.#allowSlab(order, slab);
    try {
      const result = await call();
      order.wasAccepted = true;
      return result;
    } finally {
      order.months.add(formatMonth(this.#clock.now()));
      this.#runningCalls.delete(runningCall);
    }
  }

  findSlab(order) {
    return selectSlabs(this.#slabs, order)[0];
  }

  /** Runs `saveSlab(next)`. Edits of one slab must not overlap. */
  async replaceSlab(previous, next, saveSlab) {
    this.#slabs.add(next);
    for (const {order} of this.#runningCalls) this.#allowSlab(order, next);
    await saveSlab(next);
    this.#slabs.delete(previous);
  }

  /** `from` and `to` are journal accounts, except that `agent:{uid}` is a wallet less its debt. */
  recordMovement(key, {cause, from, to, amountPaise}) {
    this.movements.set(`${cause}/${key}`, {cause, from, to, amountPaise});
  }

  /** Adds the instant payouts to `movements`. Call it once the partners' records are final. */
  recordInstantPayouts(partnerRecords, storedPayouts) {
    for (const {id, ...movement} of this.payouts.listInstantMovements(
      partnerRecords,
      storedPayouts,
    ))
      this.recordMovement(id, movement);
  }

  #allowSlab(order, slab) {
    if (!selectSlabs(this.#slabs, order).includes(slab)) return;
    order.commissions.add(computeCommission(order, slab));
    order.candidateTerms.push(computeTerms(order, slab));
  }
}
