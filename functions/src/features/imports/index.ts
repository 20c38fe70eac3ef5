import type {importsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {importAgents} from './agents/import-agents';
import {previewAgentImport} from './agents/preview-import';
import {previewBankStatement} from './bank/preview-statement';
import {comparePartnerReport} from './partner/compare-report';

export const importsHandlers: Handlers<typeof importsCalls> = {
  previewBankStatement,
  comparePartnerReport,
  previewAgentImport,
  importAgents,
};
