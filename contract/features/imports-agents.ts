import {z} from 'zod';

import {mobileSchema} from '../input/identifiers';
import {MAX_AMOUNT_PAISE} from '../input/rupees';
import type {RefusalDetails} from '../refusals';
import {agentDetailsSchema} from './auth';

export const MAX_IMPORTED_AGENT_COUNT = 10_000;

export const importedAgentSchema = agentDetailsSchema.extend({
  role: z.enum(['retailer', 'distributor'], {error: 'import_role'}),
  /** `null` for a distributor, and for a retailer directly under the company. */
  distributor_mobile: mobileSchema.nullable(),
  opening_paise: z
    .int({error: 'amount_too_large'})
    .min(0, {error: 'amount_positive'})
    .max(MAX_AMOUNT_PAISE, {error: 'amount_too_large'}),
});
export type ImportedAgent = z.output<typeof importedAgentSchema>;
export type AgentColumn = keyof ImportedAgent;

/** The header of the template, in order. */
export const AGENT_TEMPLATE_HEADERS: Record<AgentColumn, string> = {
  name: 'Name',
  shop_name: 'Shop name',
  mobile: 'Mobile',
  email: 'Email',
  pan: 'PAN',
  state: 'State',
  role: 'Role',
  distributor_mobile: 'Distributor mobile',
  opening_paise: 'Opening balance',
};

export type AgentRow = ImportedAgent & {row_number: number};

/** One cell that prevents the import. */
export interface AgentRowProblem {
  row_number: number;
  column: AgentColumn;
  value: string;
  refusal: RefusalDetails;
}

export interface AgentImportPreview {
  /** The valid rows that are still to import. */
  new_agents: AgentRow[];
  imported_count: number;
  /** The control total: the opening balances of all readable rows, imported or not. */
  total_paise: number;
  /** The first problems; `problem_count` counts all. */
  problems: AgentRowProblem[];
  problem_count: number;
}
