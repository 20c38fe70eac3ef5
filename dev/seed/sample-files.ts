import {stringify} from 'csv-stringify/sync';

import {
  AGENT_TEMPLATE_HEADERS,
  type AgentColumn,
  istDay,
  type TableFile,
} from '@contract';

const OPENING_PAISE = 100_000_000;

export interface SampleMovement {
  at: number;
  narration: string;
  /** Negative for a debit. */
  amountPaise: number;
}

export interface SampleReportRow {
  reference: string;
  amount_paise: number;
  status: string;
  created_at: number;
}

function formatAmount(paise: number): string {
  return (paise / 100).toFixed(2);
}

function formatDate(epochMs: number): string {
  return istDay(epochMs).split('-').reverse().join('/');
}

function buildCsvFile(name: string, rows: string[][]): TableFile {
  return {
    file_name: name,
    base64: Buffer.from(stringify(rows)).toString('base64'),
  };
}

/** The credit that pays a top-up, as Axis Bank narrates it. */
export function buildTopupCredit(topup: {
  utr: string | null;
  amount_paise: number;
  created_at: number;
}): SampleMovement {
  const mode = /^\d{12}$/.test(topup.utr ?? '') ? 'IMPS/P2A' : 'NEFT';
  return {
    at: topup.created_at,
    narration: `${mode}/${topup.utr}/SAMPLE AGENT/SAMPLE BANK/`,
    amountPaise: topup.amount_paise,
  };
}

export function buildStatementFile(
  movements: SampleMovement[],
  openingPaise = OPENING_PAISE,
): TableFile {
  let balancePaise = openingPaise;
  const rows = movements.map(({at, narration, amountPaise}) => {
    balancePaise += amountPaise;
    return [
      formatDate(at),
      narration,
      amountPaise < 0 ? formatAmount(-amountPaise) : '',
      amountPaise > 0 ? formatAmount(amountPaise) : '',
      formatAmount(balancePaise),
    ];
  });
  return buildCsvFile('sample-statement.csv', [
    ['Sample Bank: a made-up statement'],
    ['Tran Date', 'PARTICULARS', 'DR', 'CR', 'BAL'],
    ...rows,
  ]);
}

export function buildReportFile(rows: SampleReportRow[]): TableFile {
  return buildCsvFile('sample-partner-report.csv', [
    ['ClientRef', 'Amount', 'Status', 'TransactionDate'],
    ...rows.map(row => [
      row.reference,
      formatAmount(row.amount_paise),
      row.status,
      formatDate(row.created_at),
    ]),
  ]);
}

/** The cells of a valid retailer with ₹1,000. Each `index` below 9,000 has its own mobile and PAN. */
export function buildAgentCells(index: number): Record<AgentColumn, string> {
  return {
    name: `Sample Mover ${index}`,
    shop_name: 'Sample Seva Kendra',
    mobile: String(8_300_000_000 + index),
    email: 'sample@example.com',
    pan: `MOVPS${1000 + index}Z`,
    state: 'Maharashtra',
    role: 'Retailer',
    distributor_mobile: '',
    opening_paise: '1,000.00',
  };
}

/** `agentCount` agents. The first of each hundred is the distributor of the rest. */
export function buildAgentNetwork(agentCount: number) {
  return Array.from({length: agentCount}, (_, index) => {
    const distributor = buildAgentCells(index - (index % 100));
    return index % 100 === 0
      ? {...distributor, role: 'Distributor'}
      : {...buildAgentCells(index), distributor_mobile: distributor.mobile};
  });
}

export function buildAgentsFile(
  agents: Record<AgentColumn, string>[],
): TableFile {
  const columns = Object.keys(AGENT_TEMPLATE_HEADERS) as AgentColumn[];
  return buildCsvFile(
    'sample-agents.csv',
    [AGENT_TEMPLATE_HEADERS, ...agents].map(cells =>
      columns.map(column => cells[column]),
    ),
  );
}
