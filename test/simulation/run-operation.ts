import {COMMIT_FAULT_KINDS, runWithFault} from './fault-injection';
import {ignoreExpectedFailure, SCENARIOS} from './scenarios';
import {SERVICE_OPERATIONS} from './service-operations';
import {WALLET_OPERATIONS} from './wallet-operations';

const FAULT_PROBABILITY = 0.45;
const COMMON_FAULT_KINDS = [
  ...COMMIT_FAULT_KINDS,
  'repeated_call',
  'simultaneous_calls',
  'disabling_during_call',
];

/** A service makes up to four commits (rate limit, PIN, reserve, settle), and a two-step operation up to six. */
const MAX_COMMIT_INDEX = {oneStep: 3, twoSteps: 5};

/** Services are twice as frequent as wallet operations, and transfers more so. */
const OPERATIONS = [
  ...Object.values(SERVICE_OPERATIONS),
  ...Object.values(SERVICE_OPERATIONS),
  ...Object.values(WALLET_OPERATIONS),
  ...Array(3).fill(SERVICE_OPERATIONS.transfer),
];

/** Runs one random operation. Returns the kind of fault that it met, or `null`. */
export async function runOperation(world, random) {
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
  if (!request) return null;
  const {invoke, invokeSecondStep, clientRef} = request;

  let wasFaulted = kind in SCENARIOS;
  const commitIndex = random.getInteger(
    0,
    invokeSecondStep ? MAX_COMMIT_INDEX.twoSteps : MAX_COMMIT_INDEX.oneStep,
  );
  const fault = {kind, random, commitIndex, record: () => (wasFaulted = true)};
  const sendWithoutFault = () =>
    ignoreExpectedFailure(invoke().then(invokeSecondStep));
  const send = () => runWithFault(fault, sendWithoutFault);

  if (kind in SCENARIOS) {
    await SCENARIOS[kind](send, {world, agent, random, clientRef});
  } else {
    await send();
    if (wasFaulted && random.getBoolean(0.5)) await sendWithoutFault();
  }
  return wasFaulted ? kind : null;
}
