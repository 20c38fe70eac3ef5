import {
  buildAgentCells,
  buildAgentsFile,
  buildReportFile,
  buildStatementFile,
  buildTopupCredit,
} from '@dev/seed/sample-files';
import {buildConfirmation} from '@dev/seed/wallet.seed';

/** Rows of `CALL_TABLE` for bank statements, partners' reports and moving in. */
export const IMPORT_CALLS = [
  [
    'previewBankStatement',
    'managers',
    ({topup}) => buildStatementFile([buildTopupCredit(topup)]),
  ],
  [
    'approveMatchedTopups',
    'managers',
    ({distributor, topup}) => ({
      ...buildConfirmation(distributor),
      matches: [{topup_id: topup.id, credit_id: 'credit', utr: topup.utr}],
    }),
  ],
  [
    'comparePartnerReport',
    'admins',
    ({transaction}) => buildReportFile([transaction]),
  ],
  ['previewAgentImport', 'admins', () => buildAgentsFile([buildAgentCells(0)])],
  [
    'importAgents',
    'admins',
    ({admin, distributor}) => ({
      pin: admin.pin,
      agents: [
        {
          ...buildAgentCells(0),
          state: 'MH',
          role: 'retailer',
          distributor_mobile: distributor.mobile,
          opening_paise: 100_000,
        },
      ],
    }),
  ],
];
