import type {AepsBank, CustomerAccountData} from '@contract';
import type {AepsPartner} from '@server/partners/aeps.partner';

import {COMMON_OUTCOMES, generateDigits, type StandInContext} from './network';
import {definePartnerSwitch} from './switches';

/** The banks' real AEPS ids. */
const BANKS: AepsBank[] = [
  {id: '607094', name: 'State Bank of India'},
  {id: '607027', name: 'Punjab National Bank'},
  {id: '606985', name: 'Bank of Baroda'},
  {id: '608314', name: 'India Post Payments Bank'},
  {id: '607105', name: 'Indian Bank'},
  {id: '607161', name: 'Union Bank of India'},
  {id: '508505', name: 'Bank of India'},
  {id: '607396', name: 'Canara Bank'},
  {id: '607126', name: 'Indian Overseas Bank'},
  {id: '607066', name: 'UCO Bank'},
  {id: '607264', name: 'Central Bank of India'},
  {id: '990320', name: 'Airtel Payments Bank'},
  {id: '607189', name: 'IndusInd Bank'},
  {id: '607387', name: 'Bank of Maharashtra'},
  {id: '608001', name: 'Fino Payments Bank'},
  {id: '607087', name: 'Punjab & Sind Bank'},
  {id: '990309', name: 'Kotak Mahindra Bank'},
  {id: '607152', name: 'HDFC Bank'},
  {id: '508534', name: 'ICICI Bank'},
  {id: '607095', name: 'IDBI Bank'},
  {id: '607153', name: 'Axis Bank'},
  {id: '607363', name: 'Federal Bank'},
  {id: '607399', name: 'Kerala Gramin Bank'},
  {id: '607138', name: 'Punjab Gramin Bank'},
];

const BALANCE_ONLY: CustomerAccountData = {
  balance_paise: 1_245_050,
  statement_rows: [],
  statement_lines: [],
};

const STATEMENTS = {
  rows: {
    ...BALANCE_ONLY,
    statement_rows: [
      {
        date: '04/01',
        type: 'credit',
        amount_paise: 200_000,
        narration: 'SAMPLE CREDIT',
      },
      {
        date: '28/12',
        type: 'debit',
        amount_paise: 100_000,
        narration: 'SAMPLE AEPS',
      },
      {
        date: '25/12',
        type: 'credit',
        amount_paise: 8_450,
        narration: 'SAMPLE INTEREST',
      },
    ],
  },
  text_lines: {
    balance_paise: null,
    statement_rows: [],
    statement_lines: [
      '04/01 SAMPLE CREDIT C 2000.00',
      '28/12 SAMPLE AEPS D 1000.00',
    ],
  },
  empty: BALANCE_ONLY,
} satisfies Record<string, CustomerAccountData>;

const readNextOutcome = definePartnerSwitch('next_aeps_outcome', [
  ...COMMON_OUTCOMES,
  'fingerprint_mismatch',
  'aadhaar_not_linked',
  'bank_limit',
  'customer_low_balance',
  'bank_down',
  'biometrics_locked',
]);
const readStatementFormat = definePartnerSwitch('mini_statement', [
  'rows',
  'text_lines',
  'empty',
]);
const readNextAgentCheck = definePartnerSwitch('next_agent_fingerprint', [
  'match',
  'mismatch',
]);

export function createStandInAeps({db, network}: StandInContext): AepsPartner {
  return {
    listBanks: async () => BANKS,
    id: 'sample-bank',
    optionalServices: ['aeps_cd'],
    queryStatus: query => network.queryStatus(query),
    sendCustomerOtp: async () => ({
      otpReference: `SAMPLE${generateDigits(10)}`,
    }),
    verifyAgent: async ({agent}) => ({
      isVerified: (await readNextAgentCheck(db, agent.id)) === 'match',
    }),

    async submit(request) {
      const scripted = await readNextOutcome(db, request.agent.id);
      const outcome = await network.submit(request, scripted, {
        bank_reference: generateDigits(12),
      });
      if (outcome.status !== 'success') return outcome;
      const account =
        request.service === 'aeps_ms'
          ? STATEMENTS[await readStatementFormat(db, request.agent.id)]
          : BALANCE_ONLY;
      return {...outcome, account};
    },
  };
}
