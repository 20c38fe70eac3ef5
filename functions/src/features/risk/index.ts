import type {riskCalls} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handlers} from '@server/access/handlers';
import {commitAtomically} from '@server/db/commit-atomically';
import {riskAlertsCollection} from '@server/db/risk.collections';

import {
  approveAeps,
  requestAepsApproval,
  setAepsDailyLimit,
} from './aeps-terms';

export const riskHandlers: Handlers<typeof riskCalls> = {
  approveAeps,
  requestAepsApproval,
  setAepsDailyLimit,

  closeRiskAlert: (context, {alert_id, reason}) =>
    commitAtomically(context, async commit => {
      const ref = riskAlertsCollection(commit.db).doc(alert_id);
      const alert = await commit.getExisting(ref);
      if (alert.status === 'closed') return;
      commit.update(ref, {status: 'closed'});
      for (const userId of alert.user_ids) {
        recordAudit(commit, {
          actor_id: context.caller.id,
          action: 'closeRiskAlert',
          user_id: userId,
          target_id: alert.id,
          reason,
          details: {alert_kind: alert.kind},
        });
      }
    }),
};
