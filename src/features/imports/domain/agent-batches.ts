import {type ImportedAgent, splitIntoBatches} from '@contract';

/** Distributors come in earlier batches, because a retailer's account needs its distributor's. */
export function buildAgentBatches(agents: ImportedAgent[]): ImportedAgent[][] {
  return ['distributor', 'retailer'].flatMap(role =>
    splitIntoBatches(agents.filter(agent => agent.role === role)),
  );
}
