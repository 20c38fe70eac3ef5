import {MINUTE_MS} from '@contract';
import {createStandInNetwork, setPartnerStatus} from '@dev/partners/network';

import {getActiveFault} from './fault-injection';

export const PARTNER_FAULT_KINDS = [
  'partner_timeout_before_acting',
  'partner_timeout_after_acting',
  'partner_late_answer',
  'partner_success_after_unknown',
];

const DECLINE_PROBABILITY = 0.1;

/** The stand-in network, with the active fault applied to each request. */
export function createFaultyNetwork(db, clock) {
  const network = createStandInNetwork(db, clock);
  const submitCounts = new Map();
  let delayedEvents = [];
  const scheduleEvent = (delayMs, run) =>
    delayedEvents.push({dueAt: clock.now() + delayMs, run});

  const submitByFault = {
    partner_timeout_before_acting: submit => submit('timeout_before'),
    partner_timeout_after_acting: submit => submit('timeout_after'),
    partner_late_answer(submit, reference, random) {
      const status = random.pickItem(['success', 'failed']);
      scheduleEvent(random.getInteger(1, 45) * MINUTE_MS, () =>
        setPartnerStatus(db, reference, status),
      );
      return submit('pending');
    },
    partner_success_after_unknown(submit) {
      scheduleEvent(15 * MINUTE_MS, () => submit('success'));
      return submit('timeout_before');
    },
    partner_reversal_after_success(submit, reference) {
      scheduleEvent(0, () => setPartnerStatus(db, reference, 'reversed'));
      return submit('success');
    },
  };

  return {
    submitCounts,

    async submit(request, scripted, payload) {
      const fault = getActiveFault();
      const submit = outcome => network.submit(request, outcome, payload);
      submitCounts.set(
        request.reference,
        (submitCounts.get(request.reference) ?? 0) + 1,
      );
      if (fault?.kind in submitByFault) {
        fault.record();
        return submitByFault[fault.kind](
          submit,
          request.reference,
          fault.random,
        );
      }
      return submit(
        scripted === 'success' && fault?.random.getBoolean(DECLINE_PROBABILITY)
          ? 'declined'
          : scripted,
      );
    },

    async queryStatus(query) {
      const fault = getActiveFault();
      if (fault?.kind !== 'status_query_timeout')
        return network.queryStatus(query);
      fault.record();
      throw new Error('Simulated status query timeout');
    },

    /** Applies the partner-side changes whose time has come. */
    async runDueEvents() {
      const dueEvents = delayedEvents.filter(({dueAt}) => dueAt <= clock.now());
      delayedEvents = delayedEvents.filter(event => !dueEvents.includes(event));
      await Promise.all(dueEvents.map(({run}) => run()));
    },
  };
}
