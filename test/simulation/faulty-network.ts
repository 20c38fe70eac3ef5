import {MINUTE_MS} from '@contract';

import {getActiveFault} from './fault-injection';
import {SUBMIT_FAULTS} from './partner-faults';

/** The partners' own records, in memory, with the active fault applied to each request. */
export class FaultyNetwork {
  /** By reference: `{partnerId, agentId, amountPaise, status, wasChanged, wasSentAfterDeadline}`. */
  records = new Map();
  /** The payment of each paid QR, by reference. */
  qrPayments = new Map();
  submitCounts = new Map();
  /** The reference of each status query, in order. */
  queriedReferences = [];
  #answerDelays = new Map();
  #events = [];
  #clock;

  constructor(clock) {
    this.#clock = clock;
  }

  /** `acceptedStatus` is the status of a request that meets no fault and is not declined. */
  async submit(partnerId, request, acceptedStatus) {
    const {reference, agent, amountPaise} = request;
    const fault = getActiveFault();
    this.submitCounts.set(
      reference,
      (this.submitCounts.get(reference) ?? 0) + 1,
    );
    const defaultStatus = fault?.isDeclined ? 'failed' : acceptedStatus;
    const deliver = (fields = {}) => {
      this.records.set(reference, {
        partnerId,
        agentId: agent.id,
        amountPaise,
        status: defaultStatus,
        ...fields,
      });
      return this.getOutcome(partnerId, reference);
    };
    const applyFault = SUBMIT_FAULTS[fault?.kind];
    return applyFault
      ? applyFault({network: this, fault, request, deliver})
      : deliver();
  }

  /** A partner knows only the references that it took. */
  getOutcome(partnerId, reference) {
    const record = this.records.get(reference);
    if (record?.partnerId !== partnerId) return {status: 'unknown_reference'};
    const outcome = {status: record.status, providerRef: `P${reference}`};
    return ['failed', 'reversed'].includes(record.status)
      ? {...outcome, reason: 'declined'}
      : outcome;
  }

  async queryStatus(partnerId, reference) {
    const fault = getActiveFault();
    if (fault?.kind === 'status_query_timeout') {
      fault.record();
      throw new Error('Simulated status query timeout');
    }
    this.queriedReferences.push(reference);
    const outcome = this.getOutcome(partnerId, reference);
    const runDuringDelay = this.#answerDelays.get(reference);
    this.#answerDelays.delete(reference);
    await runDuringDelay?.();
    return outcome;
  }

  /** The next answer about `reference` is determined, then held until `runDuringDelay` has finished. */
  delayNextAnswer(reference, runDuringDelay) {
    this.#answerDelays.set(reference, runDuringDelay);
  }

  setStatus(reference, status) {
    Object.assign(this.records.get(reference), {status, wasChanged: true});
  }

  scheduleEvent(delayMinutes, run) {
    this.#events.push({
      dueAt: this.#clock.now() + delayMinutes * MINUTE_MS,
      run,
    });
  }

  /** Applies the partner-side changes that are due. */
  runDueEvents() {
    const now = this.#clock.now();
    const dueEvents = this.#events.filter(({dueAt}) => dueAt <= now);
    this.#events = this.#events.filter(({dueAt}) => dueAt > now);
    for (const {run} of dueEvents) run();
  }
}
