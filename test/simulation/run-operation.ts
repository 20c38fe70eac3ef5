import {
  COMMIT_FAULT_KINDS,
  ignoreExpectedFailure,
  runWithFault,
} from './fault-injection';
import {CLIENT_FAULTS, INTERFERENCES} from './scenarios';
import {ENQUIRY_OPERATIONS, SERVICE_OPERATIONS} from './service-operations';
import {preparePayout, WALLET_OPERATIONS} from './wallet-operations';

const FAULT_PROBABILITY = 0.5;
const DECLINE_PROBABILITY = 0.1;
const COMMON_FAULT_KINDS = [
  ...COMMIT_FAULT_KINDS,
  'repeated_call',
  'simultaneous_calls',
  'disabling_during_call',
];

const CONTRADICTION_FAULT_KINDS = [
  'partner_reversal_after_success',
  'partner_success_after_failure',
];
const MAX_SMALL_BALANCE_PAISE = 1_000_000;

/** Services that move money are twice as frequent as the other operations, and transfers more so. */
const OPERATIONS = [
  ...Object.values(SERVICE_OPERATIONS),
  ...Object.values(SERVICE_OPERATIONS),
  ...Object.values(ENQUIRY_OPERATIONS),
  ...Object.values(WALLET_OPERATIONS),
  ...Array(3).fill(SERVICE_OPERATIONS.dmt),
];

/** Makes every step of a prepared request. */
export function sendRequest({invoke, invokeSecondStep}) {
  return invoke().then(invokeSecondStep);
}

/** Returns whether every step was accepted. */
async function trySendRequest(request) {
  const acceptance = sendRequest(request).then(() => true);
  return (await ignoreExpectedFailure(acceptance)) ?? false;
}

/** Empties a small wallet, so that a later correction becomes a debt. */
async function payOutSmallBalance(context) {
  const balancePaise = await context.world.readBalance(context.agent);
  if (balancePaise <= MAX_SMALL_BALANCE_PAISE)
    await trySendRequest(preparePayout(context, balancePaise, 'paid'));
}

/** Runs one random operation. Calls `countFault` once if its fault takes effect, which may be after it has returned. */
export async function runOperation(world, random, countFault) {
  const operation = random.pickItem(OPERATIONS);
  const kind = random.getBoolean(FAULT_PROBABILITY)
    ? random.pickItem([...COMMON_FAULT_KINDS, ...operation.faultKinds])
    : null;
  const agent =
    kind === 'deletion_during_call'
      ? await world.createUser({parentId: world.distributor.id})
      : random.pickItem(world.agents);

  const request = await ignoreExpectedFailure(
    operation.prepare({world, agent, random}),
  );
  if (!request) return;
  const context = {world, agent, random, order: request.order};

  let hasTakenEffect = false;
  function record() {
    if (!hasTakenEffect) countFault(kind);
    hasTakenEffect = true;
  }
  const fault = {
    kind,
    random,
    record,
    commitIndex: random.getInteger(0, operation.commitCount - 1),
    isDeclined: random.getBoolean(DECLINE_PROBABILITY),
    async interfere() {
      if (await INTERFERENCES[kind]?.(context)) record();
    },
  };
  const sendWithoutFault = () => trySendRequest(request);
  const send = () => runWithFault(fault, sendWithoutFault);

  if (kind in CLIENT_FAULTS) {
    if (await CLIENT_FAULTS[kind](send, context)) record();
    return;
  }
  const wasAccepted = await send();
  if (wasAccepted && CONTRADICTION_FAULT_KINDS.includes(kind))
    await payOutSmallBalance(context);
  if (!hasTakenEffect) return;
  // No partner has a record of a wallet operation, so the model needs a reply to it.
  if (!request.order && !wasAccepted)
    world.pendingRepeats.push(sendWithoutFault);
  else if (random.getBoolean(0.5)) await sendWithoutFault();
}
