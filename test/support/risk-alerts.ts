import {getRiskAlertRef, raiseRiskAlert} from '@server/access/risk-alerts';
import {fetchAll} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {riskAlertsCollection} from '@server/db/risk.collections';

export function listRiskAlerts({db}) {
  return fetchAll(riskAlertsCollection(db));
}

/** Raises an alert about `agent`, and returns its id. */
export async function raiseSampleAlert(server, agent) {
  await commitAtomically(server, commit =>
    raiseRiskAlert(commit, {
      kind: 'unusual_location',
      subject: agent.id,
      user_ids: [agent.id],
      facts: {distance_km: 120},
    }),
  );
  return getRiskAlertRef(server.db, 'unusual_location', agent.id).id;
}
