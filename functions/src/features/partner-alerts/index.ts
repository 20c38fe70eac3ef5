import type {partnerAlertCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {partnerAlertsCollection} from '@server/money/payments/partner-alerts';

export const partnerAlertHandlers: Handlers<typeof partnerAlertCalls> = {
  async dismissPartnerAlert({db}, {partner_id}) {
    await partnerAlertsCollection(db).doc(partner_id).delete();
  },
};
