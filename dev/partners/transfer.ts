import type {TransferPartner} from '@server/partners/transfer.partner';

import {createStandInRemitters} from './enrolment';
import {COMMON_OUTCOMES, generateDigits, type StandInContext} from './network';
import {createStandInRefunds} from './refunds';
import {definePartnerSwitch} from './switches';

const readNextOutcome = definePartnerSwitch('next_transfer_outcome', [
  ...COMMON_OUTCOMES,
  'account_invalid',
  'bank_down',
  'bank_limit',
  'refund_pending',
  'partner_low_balance',
]);
const readNextNameCheck = definePartnerSwitch('next_name_check', [
  'found',
  'agent_name',
  'invalid_account',
  'unsupported',
  'timeout',
]);
const readNextRegistration = definePartnerSwitch('next_remitter_registration', [
  'accepted',
  'rejected',
]);

export function createStandInTransfers(
  context: StandInContext,
): TransferPartner {
  const {db, network} = context;
  return {
    id: 'sample-bank',
    queryStatus: query => network.queryStatus(query),
    registerRemitter: async ({agent}) => ({
      isAccepted: (await readNextRegistration(db, agent.id)) === 'accepted',
    }),
    remitters: createStandInRemitters(context),
    refunds: createStandInRefunds(context),
    addBeneficiary: async () => ({partnerRef: null}),

    async checkAccountName({agent, accountNo}) {
      const status = await readNextNameCheck(db, agent.id);
      if (status === 'timeout') throw new Error('Stand-in name check timeout');
      if (status === 'agent_name')
        return {status: 'found', name: agent.name.toUpperCase()};
      return status === 'found'
        ? {status, name: `SAMPLE HOLDER ${accountNo.slice(-2)}`}
        : {status};
    },

    async submit(request) {
      const scripted = await readNextOutcome(db, request.agent.id);
      return network.submit(request, scripted, {
        bank_reference: generateDigits(12),
      });
    },
  };
}
