import type {Firestore} from 'firebase-admin/firestore';

import type {Clock} from '@server/core/dependencies';
import type {Partners} from '@server/partners/partners';

import {createStandInAeps} from './aeps';
import {addReportedBalance} from './balance';
import {createStandInBills} from './bills';
import {createStandInCards} from './card';
import {createStandInEnrolment} from './enrolment';
import {createStandInNetwork} from './network';
import {createStandInPan} from './pan';
import {createStandInPayouts} from './payouts';
import {createStandInRecharge} from './recharge';
import {createStandInSms} from './sms';
import {readStandInSteps} from './steps';
import {createStandInTransfers} from './transfer';
import {createStandInUpiCollection} from './upi-collection';
import {standInWebhook} from './webhook';

/** Every stand-in partner. They succeed unless a switch says otherwise. */
export function createStandInPartners(
  db: Firestore,
  clock: Clock,
  network = createStandInNetwork(db, clock),
): Partners {
  const context = {db, clock, network};
  return {
    banking: {
      getRequiredSteps: agentId => readStandInSteps(db, agentId),
      enrolment: createStandInEnrolment(context),
      aeps: addReportedBalance(context, createStandInAeps(context)),
      cards: addReportedBalance(context, createStandInCards(context)),
      transfers: addReportedBalance(context, createStandInTransfers(context)),
    },
    pan: addReportedBalance(context, createStandInPan(context)),
    payouts: addReportedBalance(context, createStandInPayouts(context)),
    bills: addReportedBalance(context, createStandInBills(context)),
    recharge: addReportedBalance(context, createStandInRecharge(context)),
    sms: createStandInSms(context),
    upiCollection: createStandInUpiCollection(context),
    webhooks: [standInWebhook],
  };
}
