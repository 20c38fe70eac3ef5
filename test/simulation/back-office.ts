import {addPrivateRates, findSlabLoss, isOpenStatus} from '@contract';
import {buildConfirmation} from '@dev/seed/wallet.seed';
import {fetchAll} from '@server/db/collection';

import {ignoreExpectedFailure} from './fault-injection';

/** Saves one of the model's slabs, and accepts its loss. */
export function saveSlab(
  admin,
  {service, operatorId, minPaise, maxPaise, type, rate, shareRate, partnerRate},
) {
  const divisor = type === 'flat' ? 1 : 100;
  const slab = {
    service,
    operator_id: operatorId,
    min_paise: minPaise,
    max_paise: maxPaise,
    type,
    value: rate / divisor,
    distributor_value: shareRate / divisor,
    partner_value: partnerRate / divisor,
  };
  return admin.call('saveSlab', {
    pin: admin.pin,
    slab,
    replaces_min_paise: minPaise,
    accepted_loss_paise: findSlabLoss(addPrivateRates(slab))?.loss_paise,
  });
}

/** Has an admin ask the partner about a transaction, and returns the updated record. */
export async function askPartner({admins: [admin]}, {id}) {
  const {transaction} = await admin.call('requeryTransaction', {
    transaction_id: id,
  });
  return transaction;
}

export function decideReview({admins: [admin]}, {id, status}, isSuccess) {
  return admin.call('resolveReview', {
    pin: admin.pin,
    transaction_id: id,
    expected_status: status,
    resolution: isSuccess ? 'mark_success' : 'mark_failed',
    reason: 'Simulated',
  });
}

async function correctPayouts({db, network, admins: [admin]}) {
  for (const {id, status, reference} of await fetchAll(
    db.collection('payouts').where('in_review', '==', true),
  )) {
    if (status === 'sending') continue;
    const isPaid = network.records.get(reference)?.status === 'success';
    await ignoreExpectedFailure(
      admin.call('resolvePayoutReview', {
        pin: admin.pin,
        payout_id: id,
        expected_status: status,
        resolution: isPaid ? 'mark_success' : 'mark_failed',
        reason: 'Simulated',
      }),
    );
  }
}

/** Ends each review of a final status as the partner's record says. Open transactions are left to the schedule. */
export async function correctContradictions(world) {
  await correctPayouts(world);
  const reviews = await fetchAll(
    world.db.collection('transactions').where('in_review', '==', true),
  );
  for (const transaction of reviews) {
    if (isOpenStatus(transaction.status)) continue;
    const record = world.network.records.get(transaction.reference);
    await ignoreExpectedFailure(
      decideReview(world, transaction, record?.status === 'success'),
    );
  }
}

/** The schedule does not recheck an enquiry, so an admin asks about those that the partner changed. */
export async function askAboutChangedEnquiries(world) {
  const enquiries = await fetchAll(
    world.db
      .collection('transactions')
      .where('service', 'in', ['aeps_be', 'aeps_ms']),
  );
  for (const enquiry of enquiries) {
    if (world.network.records.get(enquiry.reference)?.wasChanged)
      await askPartner(world, enquiry);
  }
}

export async function rejectOpenRequests({db, admins, distributor}) {
  const buildRejection = user => ({
    ...buildConfirmation(user),
    decision: 'rejected',
    reason: 'End of the run',
  });
  for (const {id, approver_id} of await fetchAll(
    db.collection('topups').where('status', '==', 'pending'),
  )) {
    const approver = approver_id ? distributor : admins[0];
    await approver.call('approveTopup', {
      ...buildRejection(approver),
      topup_id: id,
    });
  }
  for (const {id, claimed_by} of await fetchAll(
    db.collection('payouts').where('status', 'in', ['pending', 'claimed']),
  )) {
    const admin =
      admins.find(({id: adminId}) => adminId === claimed_by) ?? admins[0];
    await admin.call('claimPayout', {payout_id: id});
    await admin.call('finishPayout', {...buildRejection(admin), payout_id: id});
  }
}
