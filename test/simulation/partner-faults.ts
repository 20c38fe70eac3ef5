/** Within the day after which the engine rechecks a result. */
const MAX_CHANGE_DELAY_MINUTES = 23 * 60;
const STALL_MINUTES = 6;

export function throwTimeout(fault) {
  fault.record();
  throw new Error(`Simulated timeout: ${fault.kind}`);
}

function scheduleStatusChange(
  {network, fault, request: {reference}},
  previousStatus,
  nextStatus,
) {
  const delayMinutes = fault.random.getInteger(1, MAX_CHANGE_DELAY_MINUTES);
  network.scheduleEvent(delayMinutes, () => {
    if (network.records.get(reference).status !== previousStatus) return;
    network.setStatus(reference, nextStatus);
    fault.record();
  });
}

/** What a partner does with a request. `deliver(fields)` creates its record and returns its answer. */
export const SUBMIT_FAULTS = {
  partner_timeout_before_acting: ({fault}) => throwTimeout(fault),

  partner_timeout_after_acting({fault, deliver}) {
    deliver();
    throwTimeout(fault);
  },

  partner_late_answer({network, fault, request, deliver}) {
    const status = fault.random.pickItem(['success', 'failed']);
    network.scheduleEvent(fault.random.getInteger(1, 45), () =>
      network.setStatus(request.reference, status),
    );
    fault.record();
    return deliver({status: 'pending'});
  },

  /** The partner denies the reference until it processes the request. */
  partner_late_processing({network, fault, deliver}) {
    network.scheduleEvent(15, () => deliver({wasChanged: true}));
    throwTimeout(fault);
  },

  partner_reversal_after_success(submission) {
    scheduleStatusChange(submission, 'success', 'reversed');
    return submission.deliver();
  },

  partner_success_after_failure(submission) {
    scheduleStatusChange(submission, 'failed', 'success');
    return submission.deliver({status: 'failed'});
  },

  /** The adapter resumes after its deadline, and only its `signal` can stop it from sending. */
  adapter_stalls_past_deadline({network, fault, request, deliver}) {
    return new Promise((resolve, reject) => {
      network.scheduleEvent(STALL_MINUTES, () => {
        fault.record();
        if (request.signal.aborted) reject(request.signal.reason);
        else resolve(deliver({wasSentAfterDeadline: true}));
      });
    });
  },

  /** For incidents, which set the final status themselves. */
  partner_stays_pending: ({deliver}) => deliver({status: 'pending'}),
};
