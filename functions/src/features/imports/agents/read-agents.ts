import {z} from 'zod';

import {
  AGENT_TEMPLATE_HEADERS,
  type AgentColumn,
  type AgentRow,
  type AgentRowProblem,
  getLabels,
  importedAgentSchema,
  LANGUAGES,
  MAX_IMPORTED_AGENT_COUNT,
  normalizeCode,
  rupeesOrZeroSchema,
  STATE_CODES,
} from '@contract';
import {Refusal} from '@server/core/refusal';

import {
  assertRecordCount,
  findTable,
  getCell,
  type TableLayout,
} from '../tables/find-table';
import {truncateText} from '../tables/parse-cells';
import {readSheets} from '../tables/read-sheets';

const COLUMNS = Object.keys(AGENT_TEMPLATE_HEADERS) as AgentColumn[];

type AgentCells = Record<AgentColumn, string>;

function mapColumns<Value>(getValue: (column: AgentColumn) => Value) {
  const entries = COLUMNS.map(column => [column, getValue(column)]);
  return Object.fromEntries(entries) as Record<AgentColumn, Value>;
}

/** Every column is required, so that a misspelt header cannot drop the balances or the distributors. */
const AGENTS_LAYOUT: TableLayout<AgentColumn> = {
  headerNames: mapColumns(column => [AGENT_TEMPLATE_HEADERS[column]]),
  hasRequiredColumns: columns => COLUMNS.every(column => column in columns),
};

const STATE_CODES_BY_NAME = new Map(
  STATE_CODES.flatMap(code =>
    LANGUAGES.map(language => [
      normalizeCode(getLabels(language).states[code]),
      code,
    ]),
  ),
);

/** A file that is not UTF-8 loses its non-English letters to U+FFFD or to question marks. */
const intactTextSchema = z
  .string()
  .refine(text => !/\ufffd|\?\?/.test(text), {error: 'import_encoding'});

const {shape} = importedAgentSchema;
const agentCellsSchema = importedAgentSchema.extend({
  name: intactTextSchema.pipe(shape.name),
  shop_name: intactTextSchema.pipe(shape.shop_name),
  opening_paise: rupeesOrZeroSchema.pipe(shape.opening_paise),
});

function parseAgent(cells: AgentCells) {
  const stateName = normalizeCode(cells.state.replaceAll('&', 'and'));
  return agentCellsSchema.safeParse({
    ...cells,
    state: STATE_CODES_BY_NAME.get(stateName) ?? cells.state,
    role: cells.role.toLowerCase() || 'retailer',
    distributor_mobile: cells.distributor_mobile || null,
    opening_paise: cells.opening_paise.replace(/^-?$/, '0'),
  });
}

function isTotalRow(cells: AgentCells): boolean {
  return (
    !cells.pan &&
    Object.values(cells).some(text => /^(grand )?total\b/i.test(text))
  );
}

/** The well-formed rows of a spreadsheet of agents, and each malformed cell of the others. */
export async function readAgents(base64: string) {
  const table = findTable(await readSheets(base64), AGENTS_LAYOUT);
  if (!table)
    throw new Refusal('agents_header_missing', {
      columns: Object.values(AGENT_TEMPLATE_HEADERS).join(', '),
    });
  assertRecordCount(table.rows.length, MAX_IMPORTED_AGENT_COUNT);

  const agents: AgentRow[] = [];
  const problems: AgentRowProblem[] = [];
  for (const row of table.rows) {
    const cells = mapColumns(column => getCell(row, table.columns[column]));
    // An unquoted `1,000` in the last column would otherwise be read as 1.
    const lastIndex = table.header.cells.length - 1;
    if (table.columns.opening_paise === lastIndex)
      cells.opening_paise = row.cells.slice(lastIndex).join(',');
    if (isTotalRow(cells)) continue;
    const {data: agent, error} = parseAgent(cells);
    if (agent) agents.push({...agent, row_number: row.number});
    for (const column of COLUMNS) {
      const issue = error?.issues.find(({path}) => path[0] === column);
      if (!issue) continue;
      problems.push({
        row_number: row.number,
        column,
        value: truncateText(cells[column]),
        refusal: {reason: 'invalid_input', code: issue.message},
      });
    }
  }
  return {agents, problems};
}
