import {addDays, getIstMonth, istDay} from '@contract';
import type {BillsPartner} from '@server/partners/bills.partner';

import {findSampleBiller, listSampleBillers} from './bills-catalogue';
import {COMMON_OUTCOMES, generateDigits, type StandInContext} from './network';
import {definePartnerSwitch} from './switches';

export const SAMPLE_DUE_PAISE = 84_250;
const OVER_CASH_LIMIT_PAISE = 6_200_000;

const readNextOutcome = definePartnerSwitch('next_bill_outcome', [
  ...COMMON_OUTCOMES,
  'provider_down',
  'amount_rejected',
]);
const readNextFetch = definePartnerSwitch('next_bill_fetch', [
  'due',
  'overdue',
  'over_cash_limit',
  'nothing_due',
  'unknown_account',
  'unreachable',
]);

export function createStandInBills({
  db,
  clock,
  network,
}: StandInContext): BillsPartner {
  return {
    listBillers: async category => listSampleBillers(category),
    getBiller: async billerId => findSampleBiller(billerId),
    id: 'sample-bills',
    queryStatus: query => network.queryStatus(query),

    async fetchBill({agent}) {
      const scripted = await readNextFetch(db, agent.id);
      if (scripted === 'unreachable') throw new Error('Stand-in fetch timeout');
      if (scripted === 'nothing_due' || scripted === 'unknown_account')
        return {status: scripted};
      const now = clock.now();
      return {
        status: 'due',
        bill: {
          fetchReference: `SAMPLE${generateDigits(12)}`,
          customerName: 'Sample Customer',
          billNumber: `SAMPLE-${getIstMonth(now)}`,
          duePaise:
            scripted === 'over_cash_limit'
              ? OVER_CASH_LIMIT_PAISE
              : SAMPLE_DUE_PAISE,
          dueDate: addDays(istDay(now), scripted === 'overdue' ? -3 : 10),
        },
      };
    },

    async submit(request) {
      const scripted = await readNextOutcome(db, request.agent.id);
      return network.submit(request, scripted, {
        bill_reference: `Sample${generateDigits(10)}`,
        approval_number: generateDigits(8),
      });
    },
  };
}
