import {addDays, getIstMonth, istDay} from '@contract';
import type {BillsPartner, PartnerBill} from '@server/partners/bills.partner';

import {
  createStandInComplaints,
  readStandInBiller,
  readStandInMarks,
} from './bill-system';
import {listSampleBillers} from './bills-catalogue';
import {COMMON_OUTCOMES, generateDigits, type StandInContext} from './network';
import {definePartnerSwitch} from './switches';

export const SAMPLE_DUE_PAISE = 84_250;
const LATE_FEE_PAISE = 5000;
const OVER_CASH_LIMIT_PAISE = 6_200_000;

const readNextOutcome = definePartnerSwitch('next_bill_outcome', [
  ...COMMON_OUTCOMES,
  'provider_down',
  'amount_rejected',
  'partner_low_balance',
]);
const readNextFetch = definePartnerSwitch('next_bill_fetch', [
  'due',
  'overdue',
  'late_fee',
  'renumbered',
  'over_cash_limit',
  'nothing_due',
  'unknown_account',
  'unreachable',
]);

/** This month's bill, as the `next_bill_fetch` option `scripted` restates it. */
function buildSampleBill(scripted: string, now: number): PartnerBill {
  const billNumber = `SAMPLE-${getIstMonth(now)}`;
  const pastDueDate = addDays(istDay(now), -3);
  const changesByOption: Record<string, Partial<PartnerBill>> = {
    overdue: {dueDate: pastDueDate},
    late_fee: {
      dueDate: pastDueDate,
      duePaise: SAMPLE_DUE_PAISE + LATE_FEE_PAISE,
    },
    renumbered: {billNumber: `${billNumber}-R`},
    over_cash_limit: {duePaise: OVER_CASH_LIMIT_PAISE},
  };
  return {
    fetchReference: `SAMPLE${generateDigits(12)}`,
    customerName: 'Sample Customer',
    billNumber,
    duePaise: SAMPLE_DUE_PAISE,
    dueDate: addDays(istDay(now), 10),
    ...changesByOption[scripted],
  };
}

export function createStandInBills({
  db,
  clock,
  network,
}: StandInContext): BillsPartner {
  return {
    listBillers: async category => listSampleBillers(category),
    getBiller: billerId => readStandInBiller(db, billerId),
    getMarks: () => readStandInMarks(db),
    complaints: createStandInComplaints(db),
    id: 'sample-bills',
    queryStatus: query => network.queryStatus(query),

    async fetchBill({agent}) {
      const scripted = await readNextFetch(db, agent.id);
      if (scripted === 'unreachable') throw new Error('Stand-in fetch timeout');
      if (scripted === 'nothing_due' || scripted === 'unknown_account')
        return {status: scripted};
      return {status: 'due', bill: buildSampleBill(scripted, clock.now())};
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
