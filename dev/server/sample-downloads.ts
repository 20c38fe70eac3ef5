import {COMPANY_ACCOUNTS, type TableFile} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {fetchAll} from '@server/db/collection';
import {topupsCollection} from '@server/db/wallet.collections';

import {fetchAccountBalance} from '../partners/balance';
import {partnerRecordsCollection} from '../partners/network';
import {
  buildAgentNetwork,
  buildAgentsFile,
  buildReportFile,
  buildStatementFile,
  buildTopupCredit,
} from '../seed/sample-files';

const SAMPLE_AGENT_COUNT = 30;

/** Pays each waiting top-up of the company, or of the distributors, and adds an unclaimed credit and a debit. */
async function buildWaitingStatement(
  {db, clock}: ServerDependencies,
  isCompany: boolean,
): Promise<TableFile> {
  const topups = await fetchAll(topupsCollection(db));
  const credits = topups
    .filter(
      ({status, utr, approver_id}) =>
        status === 'pending' && utr && isCompany === (approver_id === null),
    )
    .map(buildTopupCredit)
    .sort((left, right) => left.at - right.at);
  const at = clock.now();
  const movements = [
    ...credits,
    {at, narration: 'CASH DEPOSIT BY - SAMPLE PAYER', amountPaise: 123_400},
    {at, narration: 'SAMPLE BANK CHARGES', amountPaise: -11_800},
  ];
  if (!isCompany) return buildStatementFile(movements);
  return buildStatementFile(
    movements,
    await fetchAccountBalance({db, clock}, COMPANY_ACCOUNTS.bank),
  );
}

async function buildPartnerReport({
  db,
}: ServerDependencies): Promise<TableFile> {
  const records = await fetchAll(partnerRecordsCollection(db));
  return buildReportFile(
    records.map(record => ({...record, created_at: record.received_at})),
  );
}

/** The files that the dev panel offers, to upload in the app. */
export const SAMPLE_DOWNLOADS = {
  company_statement: dependencies => buildWaitingStatement(dependencies, true),
  distributor_statement: dependencies =>
    buildWaitingStatement(dependencies, false),
  partner_report: buildPartnerReport,
  agents: async () => buildAgentsFile(buildAgentNetwork(SAMPLE_AGENT_COUNT)),
} satisfies Record<
  string,
  (dependencies: ServerDependencies) => Promise<TableFile>
>;

export type SampleDownloadName = keyof typeof SAMPLE_DOWNLOADS;
