import {setTimeout as sleep} from 'node:timers/promises';
import {inspect} from 'node:util';

import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';

import {MINUTE_MS, SECOND_MS} from '@contract';
import {generateCode} from '@server/core/crypto';
import {STATUS_TIMEOUT_MS, SUBMIT_TIMEOUT_MS} from '@server/partners/deadline';

import {sandbox} from './sandbox';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const POLL_TIMEOUT_MS = 2 * MINUTE_MS;
const LOG_METHODS = ['debug', 'log', 'info', 'warn', 'error'];

/** Text that no adapter may log. `<Hmac>` is part of every fingerprint capture. */
const SECRETS = [
  '<Hmac>',
  sandbox.customerAepsAccount.aadhaar,
  sandbox.agentAepsAccount.aadhaar,
  sandbox.card.encrypted_data,
  sandbox.idDocument.number,
  sandbox.panApplication.applicant.aadhaar,
  ...Object.values(sandbox.panApplication.documents),
];

/** Fails each test of a file during which an adapter logs one of `SECRETS` or `extraSecrets`. */
export function setUpConformanceTests(extraSecrets = []) {
  jest.setTimeout(10 * MINUTE_MS);
  let logSpies;
  beforeAll(() => sandbox.setUp());
  beforeEach(() => {
    jest.clearAllMocks();
    logSpies = [
      logger.write,
      ...LOG_METHODS.flatMap(method => [
        logger[method],
        jest.spyOn(console, method),
      ]),
    ];
  });
  afterEach(() => {
    const logText = inspect(
      logSpies.map(spy => spy.mock.calls),
      {depth: null, maxStringLength: null, maxArrayLength: null},
    );
    expect(
      [...SECRETS, ...extraSecrets].filter(secret => logText.includes(secret)),
    ).toEqual([]);
  });
  afterAll(() => sandbox.tearDown());
}

/** `describe`, skipped if `partner` is absent. */
export const describeIfConnected = partner =>
  partner ? describe : describe.skip;

export function buildDeadline(timeoutMs) {
  return {
    signal: AbortSignal.timeout(timeoutMs),
    deadlineAt: Date.now() + timeoutMs,
  };
}

/** A `MoneyRequest` with a new reference of the maximum length. */
export function buildMoneyRequest() {
  const {agent, amountPaise} = sandbox;
  return {
    ...buildDeadline(SUBMIT_TIMEOUT_MS),
    reference: `KH${generateCode(18)}`,
    agent,
    amountPaise,
  };
}

export function buildStatusQuery(
  service,
  {reference, agent, amountPaise, fetchReference = null},
  providerRef = null,
) {
  return {
    ...buildDeadline(STATUS_TIMEOUT_MS),
    reference,
    providerRef,
    fetchReference,
    service,
    agentId: agent.id,
    amountPaise,
    createdAt: Date.now(),
  };
}

/** Awaits a money request as the engine does: a thrown error is `pending`. Rejects after `SUBMIT_TIMEOUT_MS`. */
export function awaitOutcome(partnerCall) {
  return pTimeout(
    partnerCall.catch(() => ({status: 'pending'})),
    {milliseconds: SUBMIT_TIMEOUT_MS},
  );
}

/** Repeats `fetchResult` while it returns `null` or `pending`, for at most `POLL_TIMEOUT_MS`. */
export async function pollUntilFinal(fetchResult) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  let result = await fetchResult();
  while (
    (result === null || result.status === 'pending') &&
    Date.now() < deadline
  ) {
    await sleep(POLL_INTERVAL_MS);
    result = await fetchResult();
  }
  return result;
}
