import type {PayoutPartner} from '@server/partners/payout.partner';

import {COMMON_OUTCOMES, generateDigits, type StandInContext} from './network';
import {definePartnerSwitch} from './switches';

const readNextOutcome = definePartnerSwitch('next_payout_outcome', [
  ...COMMON_OUTCOMES,
  'account_invalid',
  'bank_down',
  'partner_low_balance',
]);

export function createStandInPayouts({
  db,
  network,
}: StandInContext): PayoutPartner {
  return {
    id: 'sample-payouts',
    queryStatus: query => network.queryStatus(query),
    submit: async request =>
      network.submit(request, await readNextOutcome(db, request.agent.id), {
        bank_reference: generateDigits(12),
      }),
  };
}
