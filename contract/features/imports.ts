import {z} from 'zod';

import {type BatchResult, createBatchSchema} from '../batch';
import {
  type CallTable,
  computeUploadLimit,
  declareResult,
} from '../call-definition';
import {pinSchema} from '../input/identifiers';
import {MAX_TABLE_BASE64_LENGTH, tableFileSchema} from '../input/table-file';
import {type AgentImportPreview, importedAgentSchema} from './imports-agents';
import type {BankStatementPreview} from './imports-bank';
import type {PartnerReportComparison} from './imports-partner';

export * from './imports-agents';
export * from './imports-bank';
export * from './imports-partner';

export const IMPORTS_REFUSALS = [
  'file_is_pdf',
  'file_has_password',
  'file_unreadable',
  'file_unpacks_too_far',
  'file_too_many_rows',
  'file_has_no_rows',
  'file_row_incomplete',
  'file_cell_unreadable',
  'file_quote_unclosed',
  'statement_header_missing',
  'statement_balance_differs',
  'statement_total_differs',
  'report_header_missing',
  'agents_header_missing',
  'agent_repeated',
  'agent_mobile_registered',
  'agent_distributor_unknown',
  'agent_distributor_nested',
  'agent_balance_changed',
  'agent_import_busy',
  'pan_wrong',
] as const;

const TABLE_UPLOAD = {
  hourlyLimit: 200,
  maxRequestBytes: computeUploadLimit(MAX_TABLE_BASE64_LENGTH),
  input: tableFileSchema,
};

export const importsCalls = {
  /** Matches the caller's waiting top-ups with a statement of their account, and records its closing balance. */
  previewBankStatement: {
    ...TABLE_UPLOAD,
    access: 'manager',
    result: declareResult<BankStatementPreview>(),
  },
  /** Queries the partner about each row that differs, and lists the differences that remain. */
  comparePartnerReport: {
    ...TABLE_UPLOAD,
    access: 'admin',
    result: declareResult<PartnerReportComparison>(),
  },
  /** The dry run of an import. It writes nothing. */
  previewAgentImport: {
    ...TABLE_UPLOAD,
    access: 'admin',
    result: declareResult<AgentImportPreview>(),
  },
  /** Creates approved accounts with their opening balances, once per PAN. A distributor must be in an earlier call than their retailers. */
  importAgents: {
    access: 'admin',
    requiresPin: true,
    input: z.object({
      pin: pinSchema,
      agents: createBatchSchema(importedAgentSchema),
    }),
    result: declareResult<BatchResult>(),
  },
} satisfies CallTable;
