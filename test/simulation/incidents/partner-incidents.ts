import assert from 'node:assert/strict';

import {MINUTE_MS} from '@contract';
import {buildTransferInput} from '@dev/seed/transfer.seed';

import {askPartner, decideReview} from '../back-office';
import {runWithFault} from '../fault-injection';
import {prepareRequest, SERVICE_OPERATIONS} from '../service-operations';
import {REFUND_OTP} from '../simulated-partners';

const ONE_STEP_SERVICES = ['aeps_cw', 'dmt', 'recharge', 'dth', 'bill', 'pan'];

/** The incident is counted as a whole, so `faultKind` is not. */
export async function sendPending(
  {invoke},
  faultKind = 'partner_stays_pending',
) {
  const {transaction} = await runWithFault(
    {kind: faultKind, record() {}},
    invoke,
  );
  assert.equal(transaction.status, 'pending');
  return transaction;
}

function prepareSmallTransfer(context) {
  const {agent, random} = context;
  const amountPaise = random.getInteger(100, 2000) * 100;
  const input = buildTransferInput(agent, agent.beneficiaryId, amountPaise);
  return prepareRequest(context, 'dmt', 'sendTransfer', input);
}

function readTransaction(world, {id}) {
  return world.readDocument(`transactions/${id}`);
}

/** An admin decides an unanswered transaction, and the partner then says the opposite. The recheck must find it. */
export async function closePendingWrongly(context) {
  const {world, random} = context;
  for (const isMarkedSuccess of [true, false]) {
    const operation = SERVICE_OPERATIONS[random.pickItem(ONE_STEP_SERVICES)];
    const transaction = await sendPending(await operation.prepare(context));
    world.advanceTime(30 * MINUTE_MS);
    await decideReview(
      world,
      await askPartner(world, transaction),
      isMarkedSuccess,
    );
    world.network.setStatus(
      transaction.reference,
      isMarkedSuccess ? 'failed' : 'success',
    );
  }
}

/** Two transfers that the partner has paid and the engine has as pending, one of them without a `provider_ref`. */
async function sendUnconfirmedTransfers(context) {
  const transfers = [
    await sendPending(prepareSmallTransfer(context)),
    await sendPending(
      prepareSmallTransfer(context),
      'partner_timeout_after_acting',
    ),
  ];
  for (const {reference} of transfers)
    context.world.network.setStatus(reference, 'success');
  return transfers;
}

/** Replaces every adapter, and returns all the earlier ones. */
function replacePartners({dependencies, createPartners}) {
  const {retired = [], ...current} = dependencies.partners;
  dependencies.partners = createPartners();
  return [current, ...retired];
}

/** Runs the schedule late enough for "unknown reference" to count as a failure. */
async function requeryLater(world, transfers) {
  world.advanceTime(6 * MINUTE_MS);
  await world.runJob('requeryTransactions');
  return Promise.all(
    transfers.map(transfer => readTransaction(world, transfer)),
  );
}

export async function retireAdapter(context) {
  const {world} = context;
  const transfers = await sendUnconfirmedTransfers(context);
  const retired = replacePartners(world);
  world.dependencies.partners.retired = retired;

  for (const {status} of await requeryLater(world, transfers))
    assert.equal(status, 'success');
}

/** The old adapters are absent for one run, and are then listed as retired so that their other records can settle. */
export async function removeAdapter(context) {
  const {world} = context;
  const transfers = await sendUnconfirmedTransfers(context);
  const retired = replacePartners(world);
  const requeriedTransfers = await requeryLater(world, transfers);
  world.dependencies.partners.retired = retired;

  for (const transfer of requeriedTransfers) {
    assert.equal(transfer.status, 'pending');
    assert.equal(transfer.review_reason, 'partner_missing');
    await decideReview(world, transfer, true);
  }
}

/** The partner holds the refunds of a pending and a successful transfer. Each stays pending until its OTP is accepted. */
export async function releaseRefundsByOtp(context) {
  const {world, agent} = context;
  const transfers = [
    await sendPending(prepareSmallTransfer(context)),
    (await prepareSmallTransfer(context).invoke()).transaction,
  ];
  for (const transfer of transfers) {
    world.network.setStatus(transfer.reference, 'refund_pending');
    await askPartner(world, transfer);
  }

  for (const {id, status} of await requeryLater(world, transfers)) {
    assert.equal(status, 'pending');
    const confirmRefund = otp =>
      agent.call('confirmRefund', {
        transaction_id: id,
        otp,
        otp_reference: 'SAMPLE',
      });
    await assert.rejects(confirmRefund('0000'), /partner_otp_wrong/);
    const results = await Promise.all(
      [REFUND_OTP, REFUND_OTP].map(confirmRefund),
    );
    for (const {transaction} of results)
      assert.equal(transaction.status, 'reversed');
  }
}

/** One schedule run is told "failed", and commits only after a second run has committed "success". */
export async function commitStaleFailure(context) {
  const {world} = context;
  const {network} = world;
  const transfer = await sendPending(prepareSmallTransfer(context));
  network.setStatus(transfer.reference, 'failed');
  network.delayNextAnswer(transfer.reference, () => {
    network.setStatus(transfer.reference, 'success');
    return world.runJob('requeryTransactions');
  });

  const [{status}] = await requeryLater(world, [transfer]);
  assert.equal(status, 'success');
}
