import {
  type AgentColumn,
  type AgentRow,
  formatRupees,
  type RefusalDetails,
} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {usersCollection} from '@server/db/collections';

import {fetchByField} from '../fetch-by-field';
import {groupByKey} from '../group-by';
import {truncateList} from '../truncate-list';
import {getAgentImportRef} from './agent-imports';
import {isActiveDistributor} from './import-agents';
import {readAgents} from './read-agents';

/** What the file's other rows and the database say about the rows of `agents`. */
async function fetchKnownAgents(context: CallContext, agents: AgentRow[]) {
  const users = usersCollection(context.db);
  const importRefs = agents.map(({pan}) => getAgentImportRef(context, pan));
  const [mobileHolders, panHolders, imports] = await Promise.all([
    fetchByField(
      users,
      'mobile',
      agents.flatMap(agent => [agent.mobile, agent.distributor_mobile]),
    ),
    fetchByField(
      users,
      'pan',
      agents.map(({pan}) => pan),
    ),
    importRefs.length > 0 ? context.db.getAll(...importRefs) : [],
  ]);
  const importedPaiseByPan = new Map<string, number | undefined>(
    agents.map(({pan}, index) => [pan, imports[index]?.get('opening_paise')]),
  );
  const isNew = ({pan}: AgentRow) => importedPaiseByPan.get(pan) === undefined;
  const distributors = [
    ...agents.filter(agent => agent.role === 'distributor' && isNew(agent)),
    ...mobileHolders.filter(isActiveDistributor),
  ];
  return {
    isNew,
    importedPaiseByPan,
    rowsByValue: {
      mobile: groupByKey(agents, ({mobile}) => mobile),
      pan: groupByKey(agents, ({pan}) => pan),
    },
    registeredMobiles: new Set(mobileHolders.map(({mobile}) => mobile)),
    approvedPans: new Set(
      panHolders
        .filter(user => user.kyc_status === 'approved')
        .map(({pan}) => pan),
    ),
    distributorMobiles: new Set(distributors.map(({mobile}) => mobile)),
  };
}

function findConflict(
  agent: AgentRow,
  known: Awaited<ReturnType<typeof fetchKnownAgents>>,
): [AgentColumn, RefusalDetails] | null {
  for (const column of ['mobile', 'pan'] as const) {
    const [first = agent] = known.rowsByValue[column].get(agent[column]) ?? [];
    if (first !== agent)
      return [column, {reason: 'agent_repeated', row: first.row_number}];
  }

  if (!known.isNew(agent)) {
    const imported_paise = known.importedPaiseByPan.get(agent.pan);
    if (imported_paise === agent.opening_paise) return null;
    return ['opening_paise', {reason: 'agent_balance_changed', imported_paise}];
  }
  if (known.registeredMobiles.has(agent.mobile))
    return ['mobile', {reason: 'agent_mobile_registered'}];
  if (known.approvedPans.has(agent.pan)) return ['pan', {reason: 'pan_taken'}];

  if (agent.distributor_mobile === null) return null;
  if (agent.role === 'distributor')
    return ['distributor_mobile', {reason: 'agent_distributor_nested'}];
  if (!known.distributorMobiles.has(agent.distributor_mobile))
    return ['distributor_mobile', {reason: 'agent_distributor_unknown'}];
  return null;
}

export const previewAgentImport: Handler<'previewAgentImport'> = async (
  context,
  {base64},
) => {
  const {agents, problems} = await readAgents(base64);
  const known = await fetchKnownAgents(context, agents);

  const validAgents: AgentRow[] = [];
  for (const agent of agents) {
    const conflict = findConflict(agent, known);
    if (conflict) {
      const [column, refusal] = conflict;
      const value =
        column === 'opening_paise'
          ? formatRupees(agent[column])
          : (agent[column] ?? '');
      problems.push({row_number: agent.row_number, column, value, refusal});
    } else {
      validAgents.push(agent);
    }
  }
  problems.sort((left, right) => left.row_number - right.row_number);

  const newAgents = validAgents.filter(known.isNew);
  return {
    new_agents: newAgents,
    imported_count: validAgents.length - newAgents.length,
    total_paise: agents.reduce((sum, agent) => sum + agent.opening_paise, 0),
    problems: truncateList(problems).items,
    problem_count: problems.length,
  };
};
